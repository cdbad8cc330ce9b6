name: Progesterone
ingredients: [progesterone]
route: oral
class: Progestogen hormone
category: womens_health
otherNames: [micronised progesterone, micronized progesterone]
brands: [Prometrium, Utrogestan, Gepretix, Susten, Geslutin]
setId: 1cf237ff-c4f8-4faa-a7aa-77599c856889
uses: Protects the lining of the womb in women taking oestrogen after the menopause, and restarts periods that have stopped.
dosage: With oestrogen, take 200 mg at bedtime for 12 days in a row of each 28-day cycle. To bring on a period, take 400 mg at bedtime for 10 days.
doseFacts:
  - { label: 'With HRT, at bedtime', value: 200 mg }
  - { label: Days each cycle, value: 12 days }
interactions: Rifampin, carbamazepine and St John's wort can lower its level, and ketoconazole may raise it. Sedatives add to the drowsiness it causes.
warnings: Some capsules contain peanut oil, so check if you are allergic. It is unsuitable after breast cancer, a clot, a stroke or a heart attack, or with liver disease or unexplained bleeding. Chest pain, a swollen leg or sudden loss of sight is an emergency.
pregnancy: The label says that these capsules are not for use in pregnancy, so check with your prescriber. Vaginal progesterone given to support a pregnancy is a separate treatment.
breastfeeding: Some passes into milk, and the effect on the baby has not been determined.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [blood_clots, stroke, heart_disease, liver_disease, cancer]
