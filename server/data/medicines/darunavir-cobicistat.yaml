name: Darunavir with cobicistat
ingredients: [cobicistat, darunavir]
route: oral
class: Boosted HIV protease inhibitor
category: infections
otherNames: []
brands: [Prezcobix, Rezolsta]
setId: 9c38fdb6-d0ba-4f16-a0e3-85d9ec334d9f
uses: Treats HIV, together with other antiretrovirals.
dosage: Adults take one 800/150 mg tablet a day with food. Children under 40 kg have smaller tablets.
doseFacts:
  - { label: Adults, value: 800/150 mg }
  - { label: Taken, value: Once a day }
interactions: It interacts very widely. Simvastatin, lovastatin, alfuzosin, dronedarone, ergots and triazolam must not be taken with it, nor must rifampin, carbamazepine or St John's wort.
warnings: Blisters, a rash with fever or yellow skin needs urgent care. Darunavir is related to sulfa medicines. Blood sugar may rise, and people with haemophilia may bleed more.
pregnancy: Too little stays in the blood in later pregnancy, so ask promptly about changing.
breastfeeding: It has not been measured in milk, and HIV can pass that way.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease, diabetes]
