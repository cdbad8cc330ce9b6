name: Nintedanib
ingredients: [nintedanib]
route: oral
class: Medicine for lung scarring
category: breathing
otherNames: []
brands: [Ofev, Vargatef]
setId: 0e12f080-fcb4-465f-b988-4fa2c79f49aa
uses: Slows pulmonary fibrosis and other lung diseases that keep scarring.
dosage: Swallow 150 mg with food about every 12 hours. Mild liver disease or side effects bring it down to 100 mg, and it is not advised in worse liver disease. Its use in cancer has another schedule.
doseFacts:
  - { label: Adults, value: 150 mg }
  - { label: How often, value: Twice a day }
interactions: Ketoconazole and erythromycin raise its level. Rifampin, carbamazepine and St John's wort should be avoided, and blood thinners add to bleeding.
warnings: Treat diarrhoea early and keep drinking. Liver tests are needed. Chest pain, bleeding or sudden belly pain is an emergency.
pregnancy: It causes birth defects in animals, so a pregnancy test and contraception are required.
breastfeeding: Breastfeeding is not recommended.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease, heart_disease, stomach_ulcer]
