name: Loratadine
ingredients: [loratadine]
route: oral
class: Non-drowsy antihistamine
category: allergy_and_colds
otherNames: []
brands: [Claritin, Clarityn, Alavert, Claratyne, Clarityne, Lorfast, Wal-itin]
setId: 002b4031-5869-4c0f-9be3-5d289746cefc
isOverTheCounter: true
uses: Eases the sneezing, itching, runny nose and watery eyes of hay fever and other allergies.
dosage: From age 6, take one 10 mg tablet a day and no more. Ask a doctor about younger children, or if you have liver or kidney disease.
doseFacts:
  - { label: Age 6 and over, value: 10 mg }
  - { label: How often, value: Once a day }
interactions: The pack lists none. Check that cold or sleep remedies do not add a second antihistamine.
warnings: Extra tablets can make you drowsy. It cannot treat a severe allergic reaction, so call an ambulance for throat swelling or trouble breathing.
pregnancy: It is one of the usual antihistamines in pregnancy, though the pack says to ask a professional first.
breastfeeding: Little enters milk, and it is a preferred choice while feeding. The pack still advises checking beforehand.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [liver_disease, kidney_disease]
