name: Lopinavir with ritonavir
ingredients: [lopinavir, ritonavir]
route: oral
class: Boosted HIV protease inhibitor
category: infections
otherNames: [LPV/r]
brands: [Kaletra, Aluvia]
setId: 8290add3-4449-4e58-6c97-8fe1eec972e3
uses: Treats HIV in adults and children, along with other HIV medicines.
dosage: Adults usually take 400 mg of lopinavir with 100 mg of ritonavir, which is 2 full-strength tablets, twice a day. Once-daily dosing suits some adults, but not children or pregnant women. Swallow tablets whole; take the liquid with food.
doseFacts:
  - { label: Adult dose, value: 400/100 mg }
  - { label: How often, value: Twice a day }
interactions: It interacts with a very large number of medicines. Simvastatin, lovastatin, rifampicin, St John's wort, alfuzosin, dronedarone, triazolam and ergot medicines are among those ruled out. It also weakens the pill and boosts steroid inhalers.
warnings: Diarrhoea is common, and blood fats and sugar can rise. Severe belly pain, yellow skin or fainting needs urgent care.
pregnancy: Registry data show no rise in birth defects. Use the tablets, since the liquid contains alcohol.
breastfeeding: The US label advises against breastfeeding because HIV can be passed on. Follow your own HIV team's guidance.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease, heart_disease, diabetes]
