name: Vardenafil
ingredients: [vardenafil]
route: oral
class: PDE5 inhibitor for erections
category: urinary
otherNames: [vardenafil hydrochloride]
brands: [Levitra, Staxyn]
setId: 80c4793d-e19e-10f0-e053-2991aa0a4620
uses: Treats difficulty getting or keeping an erection.
dosage: Take 10 mg about 60 minutes before sex, no more than once a day; it can be adjusted between 5 and 20 mg. Men aged 65 or over, or on an alpha blocker, usually start on 5 mg.
doseFacts:
  - { label: Usual dose, value: 10 mg }
  - { label: Before sex, value: 60 minutes }
  - { label: Daily limit, value: 20 mg }
interactions: Nitrates, poppers and riociguat must never be used with it. Avoid amiodarone, sotalol and quinidine, as it also prolongs the QT interval. Ritonavir, ketoconazole and clarithromycin mean a much smaller dose.
warnings: Get emergency care for chest pain, an erection lasting over four hours, or sudden loss of sight or hearing. Have your heart assessed first if you have heart disease. It is not for men on dialysis.
pregnancy: It is not intended for women, and there are no studies in pregnancy.
breastfeeding: It concentrates in rat milk and has not been studied in women.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Grapefruit juice can raise its level.
cautionWith: [heart_disease, heart_failure, stroke, liver_disease, sickle_cell_disease]
