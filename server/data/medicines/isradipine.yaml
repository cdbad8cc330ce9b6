name: Isradipine
ingredients: [isradipine]
route: oral
class: Calcium channel blocker
category: heart
otherNames: []
brands: [DynaCirc, Prescal, DynaCirc CR]
setId: acf7c376-6cb6-4857-b455-0bf5da29346c
uses: Treats high blood pressure, alone or with a water tablet.
dosage: Start with 2.5 mg twice a day and allow 2 to 4 weeks for the full effect. The limit is 20 mg a day, although few people gain from more than 10 mg.
doseFacts:
  - { label: Start, value: 2.5 mg }
  - { label: How often, value: Twice a day }
  - { label: Daily limit, value: 20 mg }
interactions: Rifampicin can wipe out its effect, while cimetidine and azole antifungals raise its level. Tell your anaesthetist about it before surgery.
warnings: Headache, flushing, palpitations and swollen ankles are the usual side effects. Fainting or chest pain needs urgent care.
pregnancy: There is little human experience; other medicines of its kind are better known in pregnancy.
breastfeeding: It has not been studied in nursing mothers.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_failure, liver_disease]
