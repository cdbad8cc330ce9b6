name: Ezetimibe
ingredients: [ezetimibe]
route: oral
class: Cholesterol absorption blocker
category: heart
otherNames: []
brands: [Zetia, Ezetrol]
setId: 6fcbfbd9-6e09-8224-e053-2a91aa0a8226
uses: Lowers LDL cholesterol by reducing how much the gut absorbs, with a statin or on its own.
dosage: Take 10 mg once a day, with or without food. If you also use a bile acid binder such as colestyramine, take ezetimibe at least 2 hours before it or 4 hours after.
doseFacts:
  - { label: Dose, value: 10 mg }
  - { label: How often, value: Once a day }
interactions: Ciclosporin and ezetimibe raise each other's levels. Fibrates add to the chance of gallstones.
warnings: Report unexplained muscle pain or weakness, especially if you take a statin too. Liver tests can rise, and it is not advised in moderate or severe liver disease.
pregnancy: Human data are lacking. Ask whether cholesterol treatment can wait until after the birth.
breastfeeding: It is found in animal milk and has not been studied in nursing mothers. The label advises against it unless the benefit justifies the risk.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease]
