name: Anakinra
ingredients: [anakinra]
route: injection
class: Interleukin-1 blocker
category: immune_system
otherNames: []
brands: [Kineret]
setId: d9d74915-6606-4570-9c52-c4001d3177de
uses: Treats rheumatoid arthritis that other medicines have not controlled, and some rare inherited inflammatory diseases.
dosage: For rheumatoid arthritis, inject 100 mg under the skin at about the same time daily. With severe kidney disease it may be given every other day. The inherited conditions are dosed by weight.
doseFacts:
  - { label: Arthritis dose, value: 100 mg }
  - { label: How often, value: Once a day }
interactions: Etanercept and other TNF blockers raise the rate of serious infection and are not advised with it. Avoid live vaccines.
warnings: It should not be started during an infection; call your team about any fever. A swollen face, trouble breathing or a widespread rash needs emergency care.
pregnancy: The few pregnancies reported are not enough to show whether it is safe.
breastfeeding: There is too little information on milk; decide with your specialist.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [weak_immune_system, kidney_disease]
