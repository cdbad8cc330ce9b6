name: Pirfenidone
ingredients: [pirfenidone]
route: oral
class: Medicine for lung scarring
category: breathing
otherNames: []
brands: [Esbriet, Pirfenex]
setId: 2e8c3537-36d7-4de5-9b5c-7a624b9a9e6e
uses: Slows idiopathic pulmonary fibrosis.
dosage: 'It is taken three times a day: 267 mg in the first week, 534 mg in the second, then 801 mg. After a gap of 14 days the build-up starts again.'
doseFacts:
  - { label: Full dose, value: 801 mg }
  - { label: How often, value: 3 times a day }
interactions: Fluvoxamine raises its level several times over, and ciprofloxacin less so. Smoking and rifampin lower it.
warnings: Skin burns easily, so cover up and use sunscreen. Liver tests are needed. Yellow skin or a blistering rash needs urgent care.
pregnancy: Human data are too few to judge.
breastfeeding: Nothing is known of its passage into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Meals lessen the nausea and dizziness.
cautionWith: [liver_disease, kidney_disease]
