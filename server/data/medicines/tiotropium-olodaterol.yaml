name: Tiotropium with olodaterol
ingredients: [olodaterol, tiotropium]
route: inhaled
class: Long-acting inhaler for COPD
category: breathing
otherNames: []
brands: [Stiolto Respimat, Spiolto Respimat]
setId: 01e15aee-40e0-23f3-537f-c96dd63e2cb1
uses: Keeps the airways open day to day in COPD. It is not for asthma.
dosage: Take two puffs together at the same time each day, and no more in 24 hours.
doseFacts:
  - { label: Dose, value: Two puffs }
  - { label: Taken, value: Once a day }
interactions: Other long-acting inhalers duplicate it. Beta blockers oppose it, and bladder medicines add to its drying effects.
warnings: It will not relieve sudden breathlessness. Wheezing straight after a dose, a painful red eye or being unable to pass urine needs urgent care.
pregnancy: It has not been studied in pregnant women.
breastfeeding: Neither ingredient has been measured in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [asthma, heart_disease, kidney_disease]
