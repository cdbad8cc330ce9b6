name: Memantine
ingredients: [memantine]
route: oral
class: Dementia medicine
category: nerves
otherNames: []
brands: [Namenda, Ebixa, Namenda XR, Nemdatine, Admenta, Akatinol]
setId: cbfd9d95-f50b-45ff-9857-9f1712c45e56
uses: Eases the symptoms of moderate to severe Alzheimer's disease.
dosage: It starts at 5 mg once a day and rises by 5 mg a week to 10 mg twice a day, or 5 mg twice a day in severe kidney disease. Some brands give the day's amount in one dose. Ask before restarting after several missed days.
doseFacts:
  - { label: Start, value: 5 mg a day }
  - { label: Usual total, value: 20 mg a day }
interactions: Amantadine, ketamine and dextromethorphan act in a similar way and can add to side effects. Sodium bicarbonate and acetazolamide make it build up.
warnings: Dizziness, headache, constipation and added confusion can occur. Tell the doctor about a bad urine infection, which can raise its level.
pregnancy: There are no adequate human data; high doses slowed growth in rats.
breastfeeding: Nothing is known about its passage into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
