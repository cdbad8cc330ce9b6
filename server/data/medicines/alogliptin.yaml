name: Alogliptin
ingredients: [alogliptin]
route: oral
class: DPP-4 inhibitor for blood sugar
category: diabetes
otherNames: []
brands: [Nesina, Vipidia]
setId: a3768c7e-aa4c-44d3-bc53-43bb7346c0b0
uses: Lowers blood sugar in adults with type 2 diabetes.
dosage: Take 25 mg once a day, unsplit, with or without food. Weaker kidneys call for 12.5 or 6.25 mg.
doseFacts:
  - { label: Adults, value: 25 mg }
  - { label: Taken, value: Once a day }
interactions: The dose of insulin or a sulfonylurea may have to come down to avoid lows.
warnings: Severe belly pain may be pancreatitis, and a swollen face or throat is an emergency. Report breathlessness with swollen ankles, yellow skin, blisters or bad joint pain.
pregnancy: Too few pregnancies have been followed to judge it.
breastfeeding: Nothing is known about it in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, heart_failure, liver_disease]
