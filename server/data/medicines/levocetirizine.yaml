name: Levocetirizine
ingredients: [levocetirizine]
route: oral
class: Antihistamine for allergies
category: allergy_and_colds
otherNames: []
brands: [Xyzal, Xyzal Allergy 24HR, Levocet, Teczine, Xuzal]
setId: 0216f644-767c-ae88-f48f-cd29ac1547ed
isOverTheCounter: true
uses: Relieves sneezing, a runny nose and itchy eyes from hay fever and similar allergies.
dosage: From age 12 to 64, take 5 mg once each evening; children aged 6 to 11 take 2.5 mg. Those amounts are also the daily limits. Ask a doctor if you are 65 or over.
doseFacts:
  - { label: Age 12 to 64, value: 5 mg }
  - { label: Age 6 to 11, value: 2.5 mg }
  - { label: When, value: Each evening }
interactions: Sleeping tablets and tranquillisers add to drowsiness. Do not take cetirizine as well, since it is nearly the same medicine.
warnings: It can make you sleepy, so take care when driving. Do not treat yourself with it if you have kidney disease, and see a doctor if you cannot empty your bladder.
pregnancy: Animal studies and wide experience with cetirizine are reassuring, though the pack says to ask first.
breastfeeding: The pack does not recommend it while breastfeeding; loratadine is an alternative.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Avoid alcohol, which increases sleepiness.
cautionWith: [kidney_disease]
