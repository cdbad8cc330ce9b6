name: Carbidopa with levodopa
ingredients: [carbidopa, levodopa]
route: oral
class: Parkinson's medicine
category: nerves
otherNames: [co-careldopa, levodopa with carbidopa, L-dopa with carbidopa]
brands: [Sinemet, Rytary, Crexont, Dhivy, Parcopa, Caramet, Duopa, Syndopa, Kinson, Duodopa]
setId: 9b17b028-964a-473c-823d-81423535bd66
uses: Eases the slowness, stiffness and tremor of Parkinson's disease.
dosage: The usual start is one tablet of 25 mg carbidopa with 100 mg levodopa, three times a day. It is then built up to suit you, and taking doses on time matters. Slow-release brands such as Rytary and Crexont are dosed differently.
doseFacts:
  - { label: Usual start, value: 25 mg/100 mg }
  - { label: Each day, value: Three times }
interactions: Older MAOI antidepressants must be stopped two weeks beforehand. Antipsychotics and metoclopramide oppose it, iron reduces its absorption, and blood pressure tablets add to faintness.
warnings: It can cause writhing movements, hallucinations, sudden sleep and compulsive urges. Stopping abruptly can bring on a dangerous fever with rigid muscles. People with narrow-angle glaucoma must not take it.
pregnancy: It caused malformations in rabbits, and human experience is slight.
breastfeeding: Levodopa has been found in milk and may reduce supply.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: High-protein meals can delay or weaken a dose.
cautionWith: [stomach_ulcer, heart_disease]
