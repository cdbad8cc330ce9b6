name: Bictegravir with emtricitabine and tenofovir alafenamide
ingredients: [bictegravir, emtricitabine, tenofovir alafenamide]
route: oral
class: Complete HIV treatment
category: infections
otherNames: [BIC/FTC/TAF]
brands: [Biktarvy]
setId: 664cb8f0-1f65-441b-b0d9-ba3d798be309
boxedWarning: In people who also have hepatitis B, stopping it can cause a severe flare of the liver infection.
uses: Treats HIV with a single daily tablet.
dosage: Adults, and children of at least 25 kg, take one full-strength tablet a day, with or without food. A weaker tablet is made for children from 14 kg.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: How often, value: Once a day }
interactions: It must not be taken with dofetilide or rifampicin, and St John's wort weakens it. Antacids, iron and calcium need careful timing. It raises metformin levels.
warnings: Missed doses let the virus become resistant. Kidney tests are needed. Report yellow skin, or deep, fast breathing with weakness.
pregnancy: Registry and other studies have not shown a risk of birth defects.
breastfeeding: All its ingredients enter milk, and HIV can too. Agree a feeding plan with your team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
