name: Irbesartan with hydrochlorothiazide
ingredients: [hydrochlorothiazide, irbesartan]
route: oral
class: Angiotensin blocker with diuretic
category: heart
otherNames: []
brands: [Avalide, CoAprovel, Avapro HCT, Karvezide]
setId: 5eabb13d-f6fd-4091-9909-c4f0c5922289
boxedWarning: It can cause the injury or death of an unborn baby, so a pregnancy needs your prescriber's advice the same day.
uses: Treats high blood pressure in people who need two medicines.
dosage: The first strength is 150/12.5 mg once a day, then 300/12.5 mg and 300/25 mg if needed. Each takes 2 to 4 weeks to show its full effect.
doseFacts:
  - { label: Usual start, value: 150/12.5 mg }
  - { label: Daily limit, value: 300/25 mg }
interactions: Lithium can become toxic, and carbamazepine adds to low sodium. Avoid aliskiren and ACE inhibitors. Anti-inflammatories and potassium supplements need care.
warnings: It is not for people with a sulfonamide allergy or severe kidney disease. Report faintness, cramps or confusion, and treat a painful eye as an emergency.
pregnancy: From the middle months it damages the baby's kidneys, so it is changed early.
breastfeeding: It is not recommended while nursing.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Check before using a salt substitute.
cautionWith: [kidney_disease, liver_disease, diabetes]
