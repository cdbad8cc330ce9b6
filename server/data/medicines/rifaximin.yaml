name: Rifaximin
ingredients: [rifaximin]
route: oral
class: Antibiotic that stays in the gut
category: stomach
otherNames: []
brands: [Xifaxan, Targaxan, Rifagut, Normix, Xifaxanta]
setId: 7afafa63-3236-4212-9589-045db6b01c0b
uses: Prevents confusion caused by liver disease, and treats traveller's diarrhoea and irritable bowel with diarrhoea.
dosage: In liver disease, take 550 mg twice a day. For irritable bowel it is 550 mg three times a day for 14 days, and for traveller's diarrhoea 200 mg three times a day for 3 days.
interactions: Cyclosporine greatly increases the amount absorbed. The INR can shift on warfarin.
warnings: It does not work for diarrhoea with fever or blood, which needs a doctor. Do not take it if rifampin has caused you an allergic reaction.
pregnancy: Little is absorbed, but high doses caused malformations in animals.
breastfeeding: It has not been measured in milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
