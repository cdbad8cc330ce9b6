name: Lamivudine with zidovudine
ingredients: [lamivudine, zidovudine]
route: oral
class: HIV medicine
category: infections
otherNames: []
brands: [Combivir, Duovir]
setId: e816e8f5-1e50-4f49-8bea-92da0121d26e
boxedWarning: It can cause severe anaemia, low white cells, muscle damage and a fatal build-up of lactic acid. Hepatitis B can flare when it ends.
uses: Treats HIV as part of a combination.
dosage: People from 30 kg take one 150/300 mg tablet twice a day.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: How often, value: Twice a day }
interactions: Avoid ribavirin, stavudine and doxorubicin. Ganciclovir lowers blood counts further, and syrups with sorbitol weaken it.
warnings: Report breathlessness, pallor, fever or weak muscles. Severe belly pain or fast, deep breathing is an emergency.
pregnancy: Long registry experience shows no rise in birth defects.
breastfeeding: The label advises against breastfeeding with HIV; national advice varies, so ask your team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
