name: Ergocalciferol
ingredients: [ergocalciferol]
route: oral
class: High-strength vitamin D
category: supplements
otherNames: [vitamin D2, calciferol]
brands: [Drisdol, Calcidol, Deltalin]
setId: 4ae38744-020d-4c37-a6f1-88f55c2f1047
uses: Labelled for underactive parathyroid glands and some inherited forms of rickets. In everyday practice it is mostly prescribed to refill low vitamin D stores.
dosage: For ordinary vitamin D deficiency the high-strength capsule is usually prescribed once a week, so check your prescription carefully. Daily dosing belongs to the rare conditions on the label and needs close blood monitoring, as the useful dose is near the toxic one.
interactions: Thiazide water tablets and other vitamin D or calcium products can push calcium too high. Mineral oil (liquid paraffin) stops it being absorbed.
warnings: Too much raises blood calcium and can damage the kidneys. See a doctor promptly for nausea, constipation, great thirst, passing a lot of urine or confusion. It is unsuitable if your calcium is already high.
pregnancy: Everyday amounts of vitamin D are advised in pregnancy, but excess has harmed unborn animals. Take this strength only if your maternity team agrees.
breastfeeding: Large doses have raised a breastfed baby's calcium, so the baby may need a blood test.
pregnancyRisk: caution
breastfeedingRisk: caution
isWeekly: true
cautionWith: [kidney_disease]
