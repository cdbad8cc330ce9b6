name: Pasireotide
ingredients: [pasireotide]
route: injection
class: Pituitary hormone blocker
category: hormones
otherNames: []
brands: [Signifor]
setId: a09a25fc-a5a3-0c82-e053-2995a90a5d74
uses: Lowers cortisol in adults with Cushing's disease when surgery has failed or is not possible.
dosage: It is injected under the skin twice a day, starting at 0.6 or 0.9 mg and adjusted between 0.3 and 0.9 mg according to cortisol tests. Moderate liver disease needs a lower dose.
doseFacts:
  - { label: Starting dose, value: 0.6 or 0.9 mg }
  - { label: How often, value: Twice a day }
interactions: Medicines that prolong the QT interval or slow the pulse add to its effect on the heart. It can lower ciclosporin levels and raise those of bromocriptine.
warnings: Blood sugar often climbs, sometimes steeply, and must be monitored. Weakness, vomiting and faintness can mean cortisol has fallen too far and need urgent care. It can also cause gallstones, a slow pulse and abnormal liver tests.
pregnancy: There is too little human experience to know the risk. Fertility may return as cortisol falls.
breastfeeding: Nobody knows whether it enters human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [diabetes, liver_disease, heart_disease]
