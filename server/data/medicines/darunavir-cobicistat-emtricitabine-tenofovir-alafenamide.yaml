name: Darunavir, cobicistat, emtricitabine and tenofovir alafenamide
ingredients: [cobicistat, darunavir, emtricitabine, tenofovir alafenamide]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Symtuza]
setId: 85a17d00-6b7c-41ea-a6b3-5ad924820dab
boxedWarning: Stopping it can set off a severe flare of hepatitis B in people who have both viruses.
uses: Treats HIV with one boosted tablet a day.
dosage: From 40 kg, take one tablet daily with food. It may be cut in two if both halves are taken straight away.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: It dangerously raises simvastatin, lovastatin, alfuzosin, ranolazine, lurasidone, ergots and many steroids. Rifampin, carbamazepine and St John's wort defeat it.
warnings: A severe rash or signs of hepatitis need urgent care. Mention any sulfa allergy. It can raise blood sugar and strain the kidneys.
pregnancy: It is not recommended, as levels drop in the later months. Your team will arrange another treatment.
breastfeeding: The label advises against it because of HIV in milk; discuss it with your team.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease, diabetes]
