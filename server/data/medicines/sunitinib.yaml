name: Sunitinib
ingredients: [sunitinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Sutent]
setId: 04d34bce-1296-d2b9-e063-6394a90a7018
boxedWarning: Liver damage on it can be severe and sometimes fatal, so keep every blood test.
uses: Treats kidney cancer, stromal tumours of the gut and some pancreatic tumours.
dosage: Most take 50 mg a day for 4 weeks, then rest for 2. For pancreatic tumours it is 37.5 mg a day without a break.
doseFacts:
  - { label: Usual dose, value: 50 mg }
  - { label: Taken, value: Once a day }
interactions: Azole antifungals and clarithromycin raise its level, and rifampin lowers it. Medicines that prolong the QT interval call for extra ECGs.
warnings: Get urgent care for bleeding, breathlessness, fainting, severe headache or yellow skin. It raises blood pressure, and can upset the thyroid and lower blood sugar. Tell dentists and surgeons in advance.
pregnancy: It can harm the baby, so use reliable contraception.
breastfeeding: Do not breastfeed on it or for some weeks after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Grapefruit raises its level.
cautionWith: [liver_disease, high_blood_pressure, heart_disease, heart_failure, thyroid_disease, diabetes]
