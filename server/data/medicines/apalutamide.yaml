name: Apalutamide
ingredients: [apalutamide]
route: oral
class: Prostate cancer hormone blocker
category: cancer
otherNames: []
brands: [Erleada]
setId: d1cda4f7-cb33-46ea-b9ac-431f6452b1a5
uses: Slows prostate cancer, alongside treatment that lowers testosterone.
dosage: The dose is 240 mg once a day, swallowed whole, with or without food.
doseFacts:
  - { label: Usual dose, value: 240 mg }
  - { label: Taken, value: Once a day }
interactions: It makes the liver clear many medicines too fast, including blood thinners, opioids, statins and omeprazole. Have a pharmacist go through your whole list.
warnings: Chest pain, signs of a stroke, a seizure or a blistering rash is an emergency. Falls and broken bones are more common. Report a new cough or breathlessness.
pregnancy: It is not for women, and could harm an unborn baby. Men need contraception if a partner could conceive.
breastfeeding: It has never been studied in women who breastfeed.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [epilepsy, heart_disease, stroke]
