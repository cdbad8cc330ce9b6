name: Topiramate
ingredients: [topiramate]
route: oral
class: Epilepsy and migraine medicine
category: nerves
otherNames: []
brands: [Topamax, Trokendi XR, Qudexy XR, Eprontia, Topamac, Epiramax]
setId: 32b48ea0-a215-43b8-83b4-a5435a686d68
uses: Controls several kinds of seizure from age two, and prevents migraine from age twelve.
dosage: For migraine, start with 25 mg each evening and build up weekly to 50 mg twice a day. For epilepsy treated with this alone, people aged 10 and over start on 25 mg twice a day and work up towards 400 mg a day. Drink plenty of fluids.
doseFacts:
  - { label: 'Migraine, start', value: 25 mg a night }
  - { label: 'Migraine, usual', value: 100 mg a day }
interactions: It can make hormonal contraceptives less reliable. With valproate it can raise ammonia and cause confusion, and with zonisamide or acetazolamide, kidney stones. Phenytoin and carbamazepine lower its level.
warnings: Sudden blurred vision or eye pain is an emergency. Report fast breathing, overheating without sweat, a rash, flank pain or suicidal thoughts. Tingling and slowed thinking are common, and it must be withdrawn gradually.
pregnancy: It raises the risk of cleft lip and palate and of a small baby, so effective contraception is needed. If you conceive, speak to your prescriber urgently before changing anything.
breastfeeding: It enters milk, and some babies have had diarrhoea or sleepiness.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: A ketogenic diet adds to the risk of kidney stones and acidic blood.
alcohol: Alcohol worsens the drowsiness and muddled thinking.
cautionWith: [kidney_disease, depression_or_anxiety]
