name: Atovaquone
ingredients: [atovaquone]
route: oral
class: Anti-parasite medicine
category: infections
otherNames: []
brands: [Mepron, Wellvone]
setId: ba3cad0d-cce9-424f-ba5c-557dba8bef12
uses: Prevents and treats Pneumocystis pneumonia in people who cannot take co-trimoxazole.
dosage: For prevention, take 1,500 mg (10 mL) once a day. For treatment it is 750 mg (5 mL) twice a day for 21 days. Shake the bottle gently first.
doseFacts:
  - { label: Daily total, value: '1,500 mg' }
interactions: Rifampin, rifabutin, tetracycline and metoclopramide all lower its level.
warnings: Vomiting or diarrhoea can keep it from being absorbed, so tell your team. Yellow skin or dark urine may mean liver injury.
pregnancy: It is used only when the need is clear, as studies are lacking.
breastfeeding: It is not known whether any reaches the baby.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Always take it with a meal, or too little is absorbed.
cautionWith: [liver_disease]
