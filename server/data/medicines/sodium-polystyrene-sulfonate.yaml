name: Sodium polystyrene sulfonate
ingredients: [sodium polystyrene sulfonate]
route: oral
class: Potassium binder
category: urinary
otherNames: []
brands: [Kayexalate, Kionex, Resonium A]
setId: 8bbeae67-a7ff-4fa6-b21e-fb8617cd9197
uses: Lowers a high level of potassium in the blood.
dosage: Adults take 15 g one to four times a day, sitting upright. Keep it at least 3 hours from every other medicine that you swallow.
doseFacts:
  - { label: One dose, value: 15 g }
interactions: It binds many medicines, lithium and thyroid hormone among them. Sorbitol adds to bowel injury, and magnesium antacids or laxatives upset the blood's acid balance.
warnings: It can destroy part of the bowel. Constipation, severe belly pain or bloody stools needs urgent care. It adds a lot of sodium, and is not for newborns, a blocked bowel or potassium that is already low.
pregnancy: It has not been studied, although it is not absorbed.
breastfeeding: The label has no data on breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_failure, high_blood_pressure]
