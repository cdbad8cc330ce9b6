name: Gefitinib
ingredients: [gefitinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Iressa, Geftinat]
setId: 0afc12dd-12f8-4def-9027-f38412a862b9
uses: Treats lung cancer that has spread and carries certain EGFR mutations.
dosage: Take 250 mg once a day. Leave out a missed dose if the next is due within 12 hours.
doseFacts:
  - { label: Adults, value: 250 mg }
  - { label: Taken, value: Once a day }
interactions: Omeprazole and other acid reducers cut its absorption, and rifampin or phenytoin clears it. It can cause bleeding on warfarin.
warnings: A new cough or breathlessness can be fatal lung inflammation, so call the same day. Also report lasting diarrhoea, severe belly pain, sore eyes, blisters or yellow skin.
pregnancy: It harmed the young of animals, and contraception is needed.
breastfeeding: Breastfeeding should end while you take it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease]
