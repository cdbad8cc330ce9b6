name: Sevelamer
ingredients: [sevelamer]
route: oral
class: Phosphate binder
category: urinary
otherNames: []
brands: [Renvela, Renagel]
setId: 0085356d-5fec-3cce-2bd3-108be70e515d
uses: Controls blood phosphate in people on dialysis.
dosage: Adults start with 0.8 or 1.6 grams at each of three meals, adjusted every two weeks by blood tests.
doseFacts:
  - { label: Usual start, value: 0.8–1.6 grams }
  - { label: Taken, value: With each meal }
interactions: It binds ciprofloxacin and mycophenolate, and may lower levothyroxine, cyclosporine and tacrolimus. Ask how to space them.
warnings: Severe constipation, belly pain or bloody stools need prompt care. It is not for a blocked bowel, and tablets can stick if you swallow poorly.
pregnancy: It is not absorbed, but can lower folic acid and other vitamins.
breastfeeding: None is expected in the milk.
pregnancyRisk: caution
breastfeedingRisk: low
