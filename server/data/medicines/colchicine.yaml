name: Colchicine
ingredients: [colchicine]
route: oral
class: Gout medicine
category: bones_and_joints
otherNames: []
brands: [Colcrys, Mitigare, Gloperba, Lodoco, Colgout, Lengout, Zycolchin]
setId: 85acf34c-06c6-40ea-95f4-060d5de99277
uses: Treats and prevents gout attacks, and controls familial Mediterranean fever.
dosage: For an attack, take 1.2 mg at the first sign and 0.6 mg an hour later, then no more. For prevention, adults take 0.6 mg once or twice a day. Lodoco, for the heart, and tablets sold outside the US have other strengths and schedules, so follow your prescription.
doseFacts:
  - { label: Limit for one attack, value: 1.8 mg }
  - { label: 'Prevention, daily', value: 0.6–1.2 mg }
interactions: Clarithromycin, ciclosporin, ritonavir, azole antifungals, verapamil and diltiazem can raise it to fatal levels, above all with kidney or liver disease. Statins and fibrates add to muscle damage.
warnings: 'A small overdose can kill, so get emergency help even if you feel well. Vomiting or diarrhoea is an early sign of too much: ask for advice before another dose. Report muscle weakness or numbness.'
pregnancy: Decades of published use have not shown more birth defects or miscarriages.
breastfeeding: It enters milk, but no harm to breastfed babies has been reported.
pregnancyRisk: low
breastfeedingRisk: low
food: Avoid grapefruit and its juice.
cautionWith: [kidney_disease, liver_disease]
