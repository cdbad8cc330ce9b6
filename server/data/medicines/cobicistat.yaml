name: Cobicistat
ingredients: [cobicistat]
route: oral
class: HIV medicine booster
category: infections
otherNames: [COBI]
brands: [Tybost]
setId: 3784c35c-e87f-410c-900b-8fd6313c6010
uses: Keeps atazanavir or darunavir at a high enough level to treat HIV. It has no effect on the virus itself.
dosage: Adults take 150 mg once a day, at the same moment as the medicine it boosts.
doseFacts:
  - { label: Adult dose, value: 150 mg }
  - { label: How often, value: Once a day }
interactions: It makes a great many medicines build up. Simvastatin, lovastatin, alfuzosin, dronedarone and ergots are ruled out, as are rifampicin, carbamazepine and St John's wort, which defeat it. Even steroid inhalers and sprays need checking.
warnings: Ask a pharmacist before starting anything new. Kidney tests are needed, especially with tenofovir disoproxil.
pregnancy: Not recommended, because levels fall in later pregnancy and HIV may escape control. Ask your team promptly about a switch.
breastfeeding: There are no data on human milk, and breastfeeding can transmit HIV; plan it with your team.
pregnancyRisk: caution
breastfeedingRisk: caution
food: It must be taken with food.
cautionWith: [kidney_disease]
