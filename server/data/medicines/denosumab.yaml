name: Denosumab
ingredients: [denosumab]
route: injection
class: Bone-strengthening antibody
category: bones_and_joints
otherNames: []
brands: [Prolia, Jubbonti, Xgeva, Wyost, Stoboclo, Osenvelt, Ospomyv, Conexxence, Bomyntra]
setId: 4bf239bb-c467-4add-b7cf-ea666e4fc693
boxedWarning: In advanced kidney disease, especially on dialysis, it can drop blood calcium to a fatal level.
uses: Treats osteoporosis in people at high risk of a fracture.
dosage: For osteoporosis, 60 mg is injected under the skin every 6 months. Take 1000 mg of calcium and at least 400 IU of vitamin D daily with it. Xgeva, used in cancer, is dosed differently.
doseFacts:
  - { label: Osteoporosis dose, value: 60 mg }
  - { label: Every, value: 6 months }
interactions: Never use two denosumab brands together. Cinacalcet adds to low calcium, and immune suppressants to infection risk.
warnings: Low blood calcium must be put right before it is given. Do not miss or delay an injection, as spinal fractures can follow. Cramps or tingling round the mouth need urgent care. Report jaw or thigh pain, and tell your dentist.
pregnancy: It must not be used in pregnancy; in monkeys it caused stillbirths and abnormal bones.
breastfeeding: Human milk has not been tested.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [kidney_disease, weak_immune_system]
