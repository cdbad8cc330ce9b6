name: Methazolamide
ingredients: [methazolamide]
route: oral
class: Glaucoma tablet
category: eyes_and_ears
otherNames: []
brands: [Neptazane]
setId: 042586b3-4d49-c5ae-e063-6394a90aaa7c
uses: Lowers pressure inside the eye in glaucoma.
dosage: It is taken as two or three daily doses, each of 50 to 100 mg.
doseFacts:
  - { label: Each dose, value: 50–100 mg }
interactions: High-dose aspirin with it has caused coma. Steroids add to potassium loss.
warnings: 'It is a sulfa medicine: a rash, fever, sore throat or bruising needs urgent care. Marked kidney or liver disease, adrenal failure, or low sodium or potassium rules it out. It is not for long-term use in angle-closure glaucoma.'
pregnancy: It caused birth defects in rats at high doses.
breastfeeding: It is not known whether it enters milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease, copd]
