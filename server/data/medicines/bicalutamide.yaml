name: Bicalutamide
ingredients: [bicalutamide]
route: oral
class: Anti-androgen
category: cancer
otherNames: []
brands: [Casodex, Cosudex, Calutide]
setId: 10e21544-f181-4cf8-9824-df0f49d19511
uses: Treats prostate cancer that has spread, together with hormone injections.
dosage: Take 50 mg at the same time each day. Leave out a missed dose.
doseFacts:
  - { label: Dose, value: 50 mg }
  - { label: Taken, value: Once a day }
interactions: It can strengthen warfarin enough to cause serious bleeding.
warnings: Liver failure is rare, but nausea, dark urine or yellow skin needs a prompt blood test. Breast tenderness is common, and blood sugar can rise.
pregnancy: It is not for women, and would harm an unborn baby.
breastfeeding: It has no use in women, and should not be taken while feeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease, diabetes]
