name: Fenofibrate
ingredients: [fenofibrate]
route: oral
class: Fibrate for blood fats
category: heart
otherNames: []
brands: [Tricor, Lipantil, Antara, Lofibra, Lipofen, Fenoglide, Triglide, Supralip, Lipidil, Lipanthyl]
setId: 3e611f91-e351-9558-e063-6394a90ace17
uses: Lowers very high triglycerides and improves cholesterol, together with a suitable diet.
dosage: With Tricor and its generic tablets, adults take 48 to 145 mg once a day, starting at 48 mg if the kidneys are weak. Other brands come in different strengths and some need food, so do not swap between them yourself.
doseFacts:
  - { label: Tricor-type tablets, value: 48–145 mg }
  - { label: How often, value: Once a day }
interactions: It strengthens warfarin, so clotting tests are needed more often. Statins and colchicine add to the risk of muscle damage, and ciclosporin to kidney strain.
warnings: Report muscle pain, dark urine, yellow skin or severe upper belly pain without delay. It is unsuitable with liver disease, gallbladder disease or severe kidney disease.
pregnancy: Too little is known in people to rule out harm.
breastfeeding: The label forbids breastfeeding on it, because it may upset the way a baby handles fats.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [liver_disease, kidney_disease]
