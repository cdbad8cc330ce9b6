name: Golimumab
ingredients: [golimumab]
route: injection
class: TNF blocker
category: immune_system
otherNames: []
brands: [Simponi]
setId: f86cb4a7-c358-4136-ae57-b32bda9bba00
boxedWarning: It can allow fatal infections such as tuberculosis. Lymphoma and other cancers have occurred in young people on medicines of this kind.
uses: Treats rheumatoid and psoriatic arthritis, ankylosing spondylitis and ulcerative colitis.
dosage: For arthritis and spondylitis, inject 50 mg under the skin once a month. Colitis is dosed differently.
doseFacts:
  - { label: Arthritis, value: 50 mg }
  - { label: Given, value: Once a month }
interactions: Abatacept, anakinra and other biologics add to serious infections. Live vaccines must wait.
warnings: Tests for tuberculosis and hepatitis B come first. Get seen promptly for fever, cough, bruising, numbness, or breathlessness with swollen ankles.
pregnancy: Reports so far show no added risk, but the baby's live vaccines are delayed.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: low
breastfeedingRisk: unknown
cautionWith: [weak_immune_system, heart_failure, cancer, liver_disease]
