name: Natalizumab
ingredients: [natalizumab]
route: injection
class: Antibody for multiple sclerosis
category: immune_system
otherNames: []
brands: [Tysabri, Tyruko]
setId: c5fdde91-1989-4dd2-9129-4f3323ea2962
boxedWarning: It raises the risk of PML, a brain infection that usually kills or severely disables. The risk is greater with JC virus antibodies, longer treatment and earlier immune-suppressing medicines.
uses: Reduces relapses in multiple sclerosis, and treats Crohn's disease when other medicines have failed.
dosage: You have 300 mg by drip over an hour, every four weeks. Staff watch you during it and, at first, for an hour afterwards.
doseFacts:
  - { label: Dose, value: 300 mg }
  - { label: Every, value: Four weeks }
interactions: It should not be combined with azathioprine, methotrexate, ciclosporin, TNF blockers or other immune suppressants.
warnings: Ring your team immediately about new weakness, clumsiness, or changes in sight, speech or personality, even months after finishing. Fever with headache, yellow skin or easy bruising is also urgent.
pregnancy: Exposed newborns have had anaemia and low platelets. Plan with your specialist, as MS can rebound without it.
breastfeeding: It has been detected in milk, with unknown effects on the baby.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [weak_immune_system, liver_disease]
