name: Fluticasone with umeclidinium and vilanterol
ingredients: [fluticasone, umeclidinium, vilanterol]
route: inhaled
class: Triple preventer inhaler
category: breathing
otherNames: []
brands: [Trelegy, Trelegy Ellipta]
setId: b5a81d5a-4648-4c7a-951d-33c014a63c7e
uses: Three medicines in one daily inhaler for adults with COPD or asthma.
dosage: Breathe in 1 dose at the same time each day, never more than once in 24 hours. Rinse with water and spit it out. Use your reliever for symptoms in between.
doseFacts:
  - { label: Dose, value: 1 inhalation }
  - { label: How often, value: Once a day }
interactions: Other long-acting inhalers, including tiotropium, double up on its ingredients. Ketoconazole, ritonavir, beta blockers, tricyclics and MAOIs all need a prescriber's check.
warnings: Get prompt care for fever with more phlegm, a painful red eye or being unable to pass urine. Mouth thrush can occur. Avoid it if you have a severe allergy to milk protein.
pregnancy: There is not enough experience to be sure. Keep using it until your prescriber has reviewed your inhalers.
breastfeeding: None of the three ingredients has been studied in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease]
