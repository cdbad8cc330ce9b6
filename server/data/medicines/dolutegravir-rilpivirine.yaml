name: Dolutegravir with rilpivirine
ingredients: [dolutegravir, rilpivirine]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Juluca]
setId: 806653d1-bf35-4924-b999-ad5d21821cc1
uses: Keeps HIV suppressed in adults who are already stable on other treatment.
dosage: Take one 50/25 mg tablet a day with a meal.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Dofetilide, omeprazole and its relatives, rifampin, several seizure medicines, repeated dexamethasone and St John's wort must not be taken with it. Antacids, iron and calcium need spacing, and metformin levels rise.
warnings: Get prompt care for a rash with fever, yellow skin, or depression and thoughts of suicide.
pregnancy: Birth studies are reassuring, though the viral load needs closer checks.
breastfeeding: Dolutegravir enters milk, and HIV can too, so decide with your team.
pregnancyRisk: low
breastfeedingRisk: caution
food: Without a real meal, too little is absorbed.
cautionWith: [liver_disease, depression_or_anxiety]
