name: Calcitriol
ingredients: [calcitriol]
route: oral
class: Active vitamin D
category: hormones
otherNames: []
brands: [Rocaltrol, Calcijex]
setId: bf621b22-b783-416f-aee3-e0dbfdb782ca
uses: Corrects low calcium and overactive parathyroid glands in kidney disease, and treats underactive parathyroid glands.
dosage: On dialysis the start is 0.25 mcg a day, and most people need 0.5 to 1 mcg. Whatever the reason for it, the dose is set by frequent calcium tests.
doseFacts:
  - { label: 'Daily start, dialysis', value: 0.25 mcg }
interactions: Other vitamin D products and thiazide water tablets can drive calcium too high, which is dangerous with digoxin. Cholestyramine reduces absorption. On dialysis, avoid magnesium antacids.
warnings: Nausea, constipation, thirst, weakness or confusion may mean high calcium and needs a prompt blood test.
pregnancy: High doses caused defects in rabbits. When it is needed, calcium is followed closely.
breastfeeding: The label advises against breastfeeding. If you and your specialist decide to, the baby's calcium should be checked.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Keep the calcium in your diet steady, and add supplements only on advice.
