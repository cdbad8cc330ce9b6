name: Rifaximin
ingredients: [rifaximin]
route: oral
class: Antibiotic that stays in the gut
category: stomach
otherNames: []
brands: [Xifaxan, Targaxan, Rifagut, Normix, Xifaxanta]
setId: 7afafa63-3236-4212-9589-045db6b01c0b
uses: Prevents confusion caused by liver disease, and treats traveller's diarrhoea and irritable bowel with diarrhoea.
dosage: "In liver disease, take 550 mg twice a day. Two short courses have three doses a day: 14 days of 550 mg for irritable bowel, and 3 days of 200 mg for traveller's diarrhoea."
interactions: Cyclosporine greatly increases the amount absorbed. The INR can shift on warfarin.
warnings: It does not work for diarrhoea with fever or blood, which needs a doctor. Do not take it if rifampin has caused you an allergic reaction.
pregnancy: Little is absorbed, but high doses caused malformations in animals.
breastfeeding: It has not been measured in milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
