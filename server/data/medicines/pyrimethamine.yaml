name: Pyrimethamine
ingredients: [pyrimethamine]
route: oral
class: Antiparasitic for toxoplasmosis
category: infections
otherNames: []
brands: [Daraprim]
setId: 2c57a992-619b-40ce-9395-f12ac47a2c67
uses: Treats toxoplasmosis, together with a sulfonamide antibiotic.
dosage: Adults start on 50 to 75 mg a day for 1 to 3 weeks, then take about half that for another 4 to 5 weeks. Folinic acid is given alongside to protect the bone marrow. Children's doses go by weight.
doseFacts:
  - { label: 'Adult start, daily', value: 50–75 mg }
interactions: Co-trimoxazole, methotrexate, proguanil and zidovudine add to its suppression of the bone marrow. Lorazepam with it has caused mild liver injury.
warnings: A rash, sore throat, sore tongue, pallor or bruising needs medical advice before the next dose. It must not be used in anaemia caused by lack of folate. A few tablets can kill a child, so lock them away.
pregnancy: It blocks folate and has caused defects in animals. Specialists generally wait until after the first three months and add folinic acid.
breastfeeding: It passes into milk and could affect the baby's blood, so get specialist advice.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [epilepsy, kidney_disease, liver_disease]
