name: Darolutamide
ingredients: [darolutamide]
route: oral
class: Anti-androgen
category: cancer
otherNames: []
brands: [Nubeqa]
setId: 1a7cb212-56e4-4b9d-a73d-bfee7fe4735e
uses: Treats prostate cancer, alongside treatment that lowers testosterone.
dosage: Swallow two 300 mg tablets whole, twice a day with food.
doseFacts:
  - { label: Each dose, value: 600 mg }
  - { label: How often, value: Twice a day }
interactions: It multiplies the level of rosuvastatin, and raises other statins. Rifampin, carbamazepine and St John's wort weaken it.
warnings: Chest pain, breathlessness or a seizure is an emergency. Blood pressure, sugar and cholesterol should be kept under control.
pregnancy: It could harm an unborn baby, so men need contraception with a partner who could conceive.
breastfeeding: It has not been studied in women and is not meant for them.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, epilepsy, kidney_disease, liver_disease]
