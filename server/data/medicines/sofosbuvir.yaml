name: Sofosbuvir
ingredients: [sofosbuvir]
route: oral
class: Hepatitis C antiviral
category: infections
otherNames: []
brands: [Sovaldi]
setId: 80beab2c-396e-4a37-a4dc-40fdb62859cf
boxedWarning: Treating hepatitis C can reawaken hepatitis B, sometimes causing fatal liver failure. You must be tested for past or present hepatitis B first.
uses: Cures long-term hepatitis C when combined with other antivirals.
dosage: Adults take one 400 mg tablet a day, with or without food, for 12 weeks or longer depending on the type of virus. It is never used alone.
doseFacts:
  - { label: 'Adults, once a day', value: 400 mg }
interactions: With amiodarone it can slow the heart dangerously. Rifampin, St John's wort, carbamazepine and phenytoin make it fail. Warfarin and diabetes doses may need adjusting as the liver recovers.
warnings: Fainting or a very slow pulse needs emergency care, and yellow skin or dark urine needs a same-day check. Tiredness and headache are common. Missed doses lower the chance of cure.
pregnancy: Little is known about sofosbuvir itself. With ribavirin it must not be taken by a pregnant woman or her male partner.
breastfeeding: It is not known whether it enters human milk; the partner medicines matter too.
pregnancyRisk: caution
breastfeedingRisk: unknown
