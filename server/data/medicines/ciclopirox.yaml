name: Ciclopirox
ingredients: [ciclopirox]
route: topical
class: Antifungal nail lacquer
category: skin
otherNames: [ciclopirox olamine]
brands: [Penlac, Loprox, Ciclodan]
setId: d7e22682-1485-47e5-b6ae-94534bd3d889
uses: Treats mild to moderate fungal nail infection. Creams and shampoos of it treat the skin and scalp.
dosage: Brush the lacquer over each affected nail once a day, ideally at bedtime, on top of the last coat. Once a week, clean it all off with alcohol and trim the nail.
doseFacts:
  - { label: How often, value: Once a day }
interactions: None are expected from use on nails. Ask before pairing it with antifungal tablets.
warnings: Keep it to the nails and the skin right beside them, and away from flames. Results take months. With diabetes or numb feet, get advice on trimming safely.
pregnancy: Animal studies found no malformations; pregnant women have not been studied.
breastfeeding: It is unknown whether any passes from the nail into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
