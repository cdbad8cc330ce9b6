name: Osimertinib
ingredients: [osimertinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Tagrisso]
setId: 5e81b4a7-b971-45e1-9c31-29cea8c87ce7
uses: Treats non-small cell lung cancer that has an EGFR mutation.
dosage: Take 80 mg once a day, with or without food.
doseFacts:
  - { label: Adults, value: 80 mg }
  - { label: Taken, value: Once a day }
interactions: Rifampin, phenytoin, carbamazepine and St John's wort lower its level. Other medicines that prolong the QT interval add to the risk to heart rhythm.
warnings: 'A new or worse cough or breathlessness may be lung inflammation, which can be fatal: call the same day. Fainting, swollen ankles, a painful eye, blisters or bruising also need urgent review.'
pregnancy: It caused loss of pregnancy in animals, so contraception is needed.
breastfeeding: Wait two weeks after the last tablet before breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, heart_failure]
