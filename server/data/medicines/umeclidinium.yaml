name: Umeclidinium
ingredients: [umeclidinium]
route: inhaled
class: Long-acting inhaler for COPD
category: breathing
otherNames: []
brands: [Incruse Ellipta, Incruse]
setId: dbb64747-1505-49d7-9a33-99dd402e96d3
uses: Eases breathing over the long term in COPD.
dosage: Inhale one dose of 62.5 mcg at the same time every day.
doseFacts:
  - { label: Dose, value: One inhalation }
  - { label: Taken, value: Once a day }
interactions: Avoid tiotropium, ipratropium and other anticholinergic medicines alongside it.
warnings: Keep a reliever for attacks. A severe milk protein allergy rules it out. Get urgent care for eye pain with haloes, or if urine will not pass.
pregnancy: Animal studies showed no harm, and human data are lacking.
breastfeeding: There is no information about milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
