name: Linagliptin
ingredients: [linagliptin]
route: oral
class: DPP-4 inhibitor for diabetes
category: diabetes
otherNames: []
brands: [Tradjenta, Trajenta]
setId: c797ea5c-cab7-494b-9044-27eba0cfe40f
uses: Helps lower blood sugar in adults with type 2 diabetes.
dosage: The dose is 5 mg once a day, taken at any meal or between meals.
doseFacts:
  - { label: Dose, value: 5 mg }
  - { label: How often, value: Once a day }
interactions: Insulin or a sulfonylurea may need lowering to avoid low sugar. Rifampicin makes it less effective.
warnings: Severe, lasting belly pain could be pancreatitis and needs emergency care, as does a swollen face. Report skin blisters, bad joint pain, or new breathlessness and ankle swelling.
pregnancy: Data are too limited to judge, so ask your diabetes team about other treatment.
breastfeeding: It appears in rat milk; human milk has not been tested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_failure]
