name: Phentermine with topiramate
ingredients: [phentermine, topiramate]
route: oral
class: Weight-loss medicine
category: hormones
otherNames: []
brands: [Qsymia]
setId: 40dd5602-53da-45ac-bb4b-15789aba40f9
uses: Helps with long-term weight loss, together with diet and exercise.
dosage: 'Take it in the morning: 3.75/23 mg for 14 days, then 7.5/46 mg. After 12 weeks it may be stepped up to 15/92 mg, unless you have more than mild kidney or liver disease.'
doseFacts:
  - { label: Usual dose, value: 7.5/46 mg }
  - { label: Daily limit, value: 15/92 mg }
interactions: MAO inhibitors must be two weeks away. It can cause spotting on the pill, low potassium with diuretics, and more drowsiness with sedatives.
warnings: Sudden eye pain or blurred sight, a severe rash or suicidal thoughts need urgent care. It can cause kidney stones, overheating and slowed thinking. Ending it abruptly risks a seizure. Glaucoma or an overactive thyroid rules it out.
pregnancy: It causes cleft lip and palate, and must not be used. Monthly pregnancy tests are advised.
breastfeeding: Both medicines enter milk, and breastfeeding is not recommended.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Alcohol worsens the dizziness and poor concentration.
cautionWith:
  - thyroid_disease
  - depression_or_anxiety
  - kidney_disease
  - liver_disease
  - heart_disease
  - high_blood_pressure
  - epilepsy
  - heart_failure
  - stroke
