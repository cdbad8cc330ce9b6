name: Carbidopa, levodopa and entacapone
ingredients: [carbidopa, entacapone, levodopa]
route: oral
class: Parkinson's medicine
category: nerves
otherNames: []
brands: [Stalevo, Sastravi, Stanek, Syncapone]
setId: 9c16c0e0-3b97-486b-b7d5-579f5853e2c5
uses: Treats Parkinson's disease when levodopa wears off between doses.
dosage: Your specialist matches the strength and timing to your earlier doses. Take one whole tablet each time; the daily limit depends on the strength.
interactions: Older MAO inhibitors must end two weeks before. Antipsychotics and metoclopramide oppose it, iron blocks it, and blood pressure medicines add to faintness.
warnings: It can cause sudden sleep, hallucinations, and urges to gamble or spend. Report lasting diarrhoea. Missing doses abruptly can cause fever and rigidity. Narrow-angle glaucoma rules it out, and vitamin B6 levels should be checked.
pregnancy: It affected development in animals, so see your specialist.
breastfeeding: Levodopa enters milk and may reduce the supply.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: A high-protein meal can delay its effect.
cautionWith: [liver_disease, stomach_ulcer, heart_disease, depression_or_anxiety]
