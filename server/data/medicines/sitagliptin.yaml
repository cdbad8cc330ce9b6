name: Sitagliptin
ingredients: [sitagliptin]
route: oral
class: DPP-4 inhibitor for diabetes
category: diabetes
otherNames: [sitagliptin phosphate]
brands: [Januvia, Zituvio, Istavel, Brynovin]
setId: f85a48d0-0407-4c50-b0fa-7673a160bf01
uses: Lowers blood sugar in adults with type 2 diabetes.
dosage: Take 100 mg once a day, with or without food. The dose drops to 50 mg with moderate kidney disease and 25 mg when it is severe.
doseFacts:
  - { label: 'Adults, once a day', value: 100 mg }
  - { label: Kidney disease, value: 25–50 mg }
interactions: With insulin or a sulfonylurea such as glipizide, blood sugar can fall too low, so their doses may be cut.
warnings: Severe stomach pain spreading to the back may be pancreatitis and needs emergency care, as does a swollen face. Report skin blisters, bad joint pain, or new breathlessness and ankle swelling.
pregnancy: There is not enough experience to judge, so your diabetes team will probably suggest another treatment.
breastfeeding: It is found in rat milk, but women have not been studied.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, heart_failure]
