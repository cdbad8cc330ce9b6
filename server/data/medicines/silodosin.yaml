name: Silodosin
ingredients: [silodosin]
route: oral
class: Alpha blocker for the prostate
category: urinary
otherNames: []
brands: [Rapaflo, Urorec, Silodyx]
setId: ee8d577e-948d-4164-9671-c876544ac83b
uses: Improves urine flow in men with an enlarged prostate.
dosage: Take 8 mg once a day with a meal, or 4 mg if you have moderate kidney disease. The capsule can be opened onto a spoonful of cool apple sauce.
doseFacts:
  - { label: Once a day with food, value: 8 mg }
  - { label: Weaker kidneys, value: 4 mg }
interactions: Ketoconazole, itraconazole, clarithromycin and ritonavir must not be taken with it, and ciclosporin and other alpha blockers are not advised. Sildenafil and tadalafil add to dizziness.
warnings: You may feel faint on standing at first, and dry orgasms are common and harmless. Tell your eye surgeon before a cataract operation. Severe kidney or liver disease rules it out.
pregnancy: It is not meant for women and has not been studied in pregnancy.
breastfeeding: There is no information, as it is licensed only for men.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease]
