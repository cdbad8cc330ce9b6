name: Rilpivirine
ingredients: [rilpivirine]
route: oral
class: HIV medicine (NNRTI)
category: infections
otherNames: [RPV]
brands: [Edurant]
setId: dadbf50d-6b7d-4fb5-bd9f-7769b048e764
uses: Treats HIV, with other medicines, in people starting treatment whose viral load is not very high.
dosage: Adults, and children from age 12 who weigh at least 35 kg, take one 25 mg tablet a day with a meal.
doseFacts:
  - { label: Once a day with food, value: 25 mg }
interactions: Omeprazole and all other proton pump inhibitors, rifampin, rifapentine, carbamazepine, phenytoin, phenobarbital, St John's wort and repeated dexamethasone make it fail and must not be used. Antacids and famotidine have to be spaced hours apart from it.
warnings: A rash with fever, blisters or facial swelling is an emergency. It can cause depression or suicidal thoughts, which need help at once. Liver problems are likelier with hepatitis B or C.
pregnancy: Registry data show no extra birth defects. Levels drop in pregnancy, so your viral load is checked more often.
breastfeeding: It reaches the milk, and HIV itself can be passed on that way. Decide on feeding with your HIV team.
pregnancyRisk: low
breastfeedingRisk: caution
food: It needs a proper meal to be absorbed; a protein drink is not enough.
cautionWith: [liver_disease, depression_or_anxiety]
