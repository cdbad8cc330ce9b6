name: Rivastigmine
ingredients: [rivastigmine]
route: oral
class: Dementia medicine
category: nerves
otherNames: []
brands: [Exelon, Nimvastid]
setId: 33e6a772-382d-45f5-9d45-966c07759367
uses: Supports memory and daily life in mild or moderate dementia from Alzheimer's or Parkinson's disease.
dosage: Capsules start at 1.5 mg with breakfast and the evening meal, rising slowly to at most 6 mg twice a day. After a gap of more than 3 days, ask before restarting. Patches are dosed differently.
doseFacts:
  - { label: Starting capsule, value: 1.5 mg }
  - { label: Taken, value: Twice a day }
interactions: It works against bladder and other drying medicines. Beta blockers add to its slowing of the pulse.
warnings: Vomiting and diarrhoea can be bad enough to dehydrate, and weight may fall. Fainting or black stools needs urgent care.
pregnancy: It has not been studied in pregnant women.
breastfeeding: Its passage into human milk has not been measured.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [stomach_ulcer, asthma, copd, epilepsy, heart_disease]
