name: Lithium
ingredients: [lithium carbonate]
route: oral
class: Mood stabiliser
category: mental_health
otherNames: [lithium carbonate]
brands: [Lithobid, Priadel, Eskalith, Camcolit, Liskonum, Lithicarb, Quilonum, Carbolit, Licab, Carbolitium]
setId: b839ff4b-f62d-41ab-a823-550a756d58ec
boxedWarning: The toxic level is very close to the level that works, so it must only be taken with regular blood tests.
uses: Treats mania and prevents further episodes of bipolar disorder.
dosage: The US label starts people over 30 kg on 300 mg three times a day; slow-release brands differ. The dose is then set by blood tests taken 12 hours after a dose. Stay on the same brand.
interactions: Anti-inflammatories such as ibuprofen, water tablets, ACE inhibitors, medicines such as losartan, and metronidazole can make it toxic. Antidepressants add a risk of serotonin overload.
warnings: Vomiting, diarrhoea, a coarse tremor, slurred speech, unsteadiness or confusion may be poisoning and needs emergency care. Dehydration from illness or heat can bring this on. Kidneys, thyroid and calcium need regular checks. It is avoided in Brugada syndrome, so report fainting, palpitations or a sudden death in the family.
pregnancy: It slightly raises the risk of heart defects, and its level swings around the birth. Stopping suddenly risks relapse, so contact your psychiatrist promptly.
breastfeeding: Enough reaches the baby to cause toxicity, and breastfeeding is not recommended.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Keep your salt and fluid intake steady; cutting salt raises the level.
alcohol: Alcohol adds to drowsiness and can dehydrate you.
cautionWith: [kidney_disease, heart_disease, thyroid_disease]
