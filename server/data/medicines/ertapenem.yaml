name: Ertapenem
ingredients: [ertapenem]
route: injection
class: Carbapenem antibiotic
category: infections
otherNames: []
brands: [Invanz]
setId: 657855f2-7c92-4aa8-9c3d-51d08e56a09a
uses: Treats serious bacterial infections of the abdomen, skin, lungs, urinary tract or pelvis, and prevents infection in bowel surgery.
dosage: From age 13, a nurse gives 1 g once a day, by drip for up to 14 days or into a muscle for up to 7. Younger children have a dose based on weight twice a day. Less is given in advanced kidney disease.
doseFacts:
  - { label: Age 13 and over, value: 1 g }
  - { label: How often, value: Once a day }
interactions: It makes valproate levels fall sharply, which can bring back seizures. Probenecid slows its removal and is best not used with it.
warnings: Tell staff if a penicillin or cephalosporin has ever caused a severe allergy. It can cause confusion or seizures, mainly with kidney or brain conditions. Report severe or bloody diarrhoea, even weeks later.
pregnancy: Too few pregnancies have been reported to know its effects.
breastfeeding: It passes into milk, and effects on babies have not been studied. Look out for loose stools or thrush.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [epilepsy, kidney_disease]
