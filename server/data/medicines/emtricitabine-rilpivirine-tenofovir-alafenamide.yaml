name: Emtricitabine, rilpivirine and tenofovir alafenamide
ingredients: [emtricitabine, rilpivirine, tenofovir alafenamide]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Odefsey]
setId: ea3b9ec8-e04a-412c-8b3f-e5cbc7e641d5
boxedWarning: With hepatitis B as well as HIV, the liver can flare badly once it is stopped.
uses: Treats HIV when the amount of virus is low or already suppressed.
dosage: From 25 kg, take one tablet once a day with a meal.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Omeprazole and its relatives make it fail, as do rifampin, several seizure medicines, repeated dexamethasone and St John's wort. Antacids and famotidine need careful spacing.
warnings: Report low mood or suicidal thoughts, a rash with fever, or yellow skin straight away. Kidney tests are routine.
pregnancy: Registry data are reassuring, but the viral load is watched closely because levels dip.
breastfeeding: Some of it enters milk, and HIV can. Agree a plan with your team.
pregnancyRisk: low
breastfeedingRisk: caution
food: It needs a proper meal; a protein drink is not enough.
cautionWith: [liver_disease, kidney_disease, depression_or_anxiety]
