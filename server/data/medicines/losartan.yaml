name: Losartan
ingredients: [losartan]
route: oral
class: Angiotensin receptor blocker
category: heart
otherNames: []
brands: [Cozaar, Arbli, Losar, Losacar, Repace, Aradois]
setId: 5833c02c-9957-a069-e063-6294a90ad3e4
boxedWarning: Use in pregnancy can injure or kill the baby. If you find you are pregnant, speak to your prescriber that day.
uses: Treats high blood pressure, lowers stroke risk in people with a thickened heart, and protects the kidneys in type 2 diabetes.
dosage: Most adults take 50 mg once a day, rising to 100 mg if needed. People on water tablets may start at 25 mg. Children from age 6 are dosed by weight.
doseFacts:
  - { label: Usual dose, value: 50 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 100 mg }
interactions: Potassium supplements and potassium-sparing water tablets can raise potassium dangerously. Anti-inflammatories weaken it and strain the kidneys, and lithium may build up. Avoid adding an ACE inhibitor or aliskiren.
warnings: Dizziness is most likely at the start or when you are short of fluids. You will need blood tests for potassium and kidney function. Get emergency help if your lips or tongue swell.
pregnancy: From the fourth month especially, it can cause kidney failure and poor lung growth in the baby. It should be changed as early as possible.
breastfeeding: It is found in animal milk and unstudied in people, so the label advises against nursing on it. Ask about another medicine.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Do not use potassium salt substitutes without asking.
cautionWith: [kidney_disease, liver_disease]
