name: Conjugated estrogens with medroxyprogesterone
ingredients: ['estrogens, conjugated (usp)', medroxyprogesterone]
route: oral
class: Combined hormone replacement
category: womens_health
otherNames: []
brands: [Prempro, Premphase, Premique]
setId: fd0c0836-5d23-2183-da81-9dc7f4287052
boxedWarning: In a large trial it increased clots, strokes, heart attacks and breast cancer, and dementia in older women. It must not be used to prevent heart disease.
uses: Treats menopausal flushes and vaginal thinning, and prevents osteoporosis, in women who have a womb.
dosage: 'Take one tablet a day. In the two-colour pack, follow the order: the second hormone comes only on days 15 to 28.'
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Rifampin, phenobarbital, carbamazepine and St John's wort lower its levels. Thyroid doses may need to rise.
warnings: Call an ambulance for signs of a stroke, heart attack or clot in the lung. Have unusual bleeding checked, and keep up breast screening. It is not for women who have had breast or another oestrogen-driven cancer, clots, a stroke or a heart attack, or who have liver disease, a clotting disorder or unexplained vaginal bleeding.
pregnancy: It should not be taken once a pregnancy is known.
breastfeeding: It passes into milk and can lessen it.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, cancer, liver_disease, migraine, high_blood_pressure]
