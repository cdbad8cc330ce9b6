name: Emtricitabine with tenofovir alafenamide
ingredients: [emtricitabine, tenofovir alafenamide]
route: oral
class: HIV treatment and prevention
category: infections
otherNames: []
brands: [Descovy, Tafero-EM]
setId: 06f66e98-e6ee-4538-9506-6c1282cc14c1
boxedWarning: Hepatitis B can flare when it is stopped. For prevention you must test negative for HIV first and every three months, or the virus may become resistant.
uses: Treats HIV with other medicines, and prevents it (PrEP). It is not approved for prevention in receptive vaginal sex.
dosage: People from 35 kg take one 200/25 mg tablet a day, with or without food.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Rifampin, carbamazepine and St John's wort lower it. Frequent anti-inflammatories add to kidney strain.
warnings: It protects only when taken daily, and not against other infections. Report a flu-like illness after a possible exposure. Kidney function is checked regularly.
pregnancy: Registry data show no significant increase in birth defects.
breastfeeding: Both medicines pass into milk, with no harm reported. If you have HIV, follow your team's advice.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
