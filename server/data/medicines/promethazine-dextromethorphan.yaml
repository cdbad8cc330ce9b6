name: Promethazine with dextromethorphan
ingredients: [dextromethorphan, promethazine]
route: oral
class: Sedating cough syrup
category: allergy_and_colds
otherNames: [promethazine DM]
brands: [Phenergan DM]
setId: a52e210f-b99d-493e-b679-ec565c6ff72d
boxedWarning: It can fatally stop the breathing of children under 2 and must never be given to them. Older children should have the lowest dose that works.
uses: Relieves cough and a runny nose from a cold or allergy.
dosage: Adults take 5 mL every 4 to 6 hours, up to 30 mL in 24 hours. Ages 6 to under 12 take 2.5 to 5 mL, up to 20 mL a day. Measure with an oral syringe, not a kitchen spoon.
doseFacts:
  - { label: Adult dose, value: 5 mL }
  - { label: Every, value: 4–6 h }
  - { label: Adult daily limit, value: 30 mL }
interactions: It can be fatal with an MAOI. Opioids, sleeping tablets and tranquillisers deepen the sedation and can slow breathing.
warnings: Do not drive on it. Slow breathing, a fit, or fever with stiff muscles is an emergency. It is not a treatment for asthma.
pregnancy: It has not been adequately studied in pregnant women.
breastfeeding: Promethazine may sedate a baby, so ask about an alternative.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Avoid alcohol, since its effects are stronger and last longer.
cautionWith: [asthma, copd, epilepsy]
