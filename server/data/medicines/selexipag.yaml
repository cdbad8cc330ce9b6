name: Selexipag
ingredients: [selexipag]
route: oral
class: Medicine for pulmonary hypertension
category: heart
otherNames: []
brands: [Uptravi]
setId: a7a23b87-f892-4e2c-8e2e-ebf841220f90
uses: Delays the worsening of pulmonary arterial hypertension.
dosage: Adults start on 200 mcg twice a day, and step up weekly as far as they can tolerate, to 1,600 mcg twice a day at most. With moderate liver disease it is taken only once a day.
doseFacts:
  - { label: Usual start, value: 200 mcg }
  - { label: How often, value: Twice a day }
interactions: Gemfibrozil must not be taken with it. Clopidogrel also raises it, and rifampin halves its effect.
warnings: Suddenly worse breathlessness may be fluid on the lungs, and is an emergency. Headache, jaw pain and diarrhoea are common while the dose rises.
pregnancy: Human data are lacking, and the illness itself makes pregnancy dangerous.
breastfeeding: It is not advised, as nothing is known of its effect on a baby.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [liver_disease]
