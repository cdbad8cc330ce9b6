name: Zonisamide
ingredients: [zonisamide]
route: oral
class: Epilepsy medicine
category: nerves
otherNames: []
brands: [Zonegran, Zonisade]
setId: fe15e56e-8b86-4a65-825c-31d37dd81612
uses: Helps control focal seizures in adults, added to other epilepsy medicines.
dosage: Start with 100 mg a day. It can be raised every two weeks to 200, 300 and then 400 mg a day, in one or two doses. Swallow the capsules whole and drink plenty of water.
doseFacts:
  - { label: 'Start, daily', value: 100 mg }
  - { label: Usual daily range, value: 100–400 mg }
interactions: Topiramate and acetazolamide add to the risk of acidic blood and kidney stones. Carbamazepine and phenytoin lower its level, and sedatives add to drowsiness.
warnings: It is a sulfonamide, so a sulfa allergy rules it out and any rash needs urgent care. So do eye pain, overheating without sweat and suicidal thoughts. Sudden withdrawal can bring on seizures.
pregnancy: It caused defects in animals and may restrict a baby's growth. See your specialist promptly, and keep taking it meanwhile.
breastfeeding: It passes readily into milk, and the label advises a choice between it and breastfeeding. If your specialist supports both, watch the baby for sleepiness, poor feeding and fever.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol worsens the drowsiness and slowed thinking.
cautionWith: [kidney_disease, liver_disease, depression_or_anxiety]
