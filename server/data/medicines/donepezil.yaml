name: Donepezil
ingredients: [donepezil]
route: oral
class: Dementia medicine
category: nerves
otherNames: []
brands: [Aricept, Aricept Evess, Adlarity, Donep, Eranz]
setId: 41c095b6-acd9-4627-a813-bbca7ecafee5
uses: Helps with memory and daily function in Alzheimer's disease, though it is not a cure.
dosage: Start with 5 mg at bedtime. After 4 to 6 weeks it may be raised to 10 mg. The Adlarity patch is changed weekly instead.
doseFacts:
  - { label: Starting dose, value: 5 mg }
  - { label: How often, value: Each bedtime }
interactions: Anticholinergic medicines, such as oxybutynin and diphenhydramine, work against it. Beta blockers add to a slow pulse, and anti-inflammatories to ulcer risk. Tell an anaesthetist about it.
warnings: It can slow the heart, so fainting needs urgent review, as do black stools. Nausea and diarrhoea are common after starting or increasing it.
pregnancy: There are no adequate human data.
breastfeeding: It has not been studied in breast milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [stomach_ulcer, asthma, copd, epilepsy]
