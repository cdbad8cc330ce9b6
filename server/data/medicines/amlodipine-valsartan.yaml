name: Amlodipine with valsartan
ingredients: [amlodipine, valsartan]
route: oral
class: Combination blood pressure tablet
category: heart
otherNames: []
brands: [Exforge]
setId: d0caec89-96ec-411d-a933-63eda74a6da7
boxedWarning: Valsartan can injure or kill an unborn baby. Contact your prescriber right away if you are pregnant.
uses: Lowers blood pressure that needs more than one medicine.
dosage: The usual start is one 5/160 mg tablet a day. After 1 to 2 weeks it can be raised, as far as 10/320 mg.
doseFacts:
  - { label: Usual start, value: 5/160 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 10/320 mg }
interactions: Potassium, spironolactone, lithium, anti-inflammatories and ACE inhibitors need care, and aliskiren is ruled out in diabetes. Clarithromycin strengthens it, and simvastatin doses must stay low.
warnings: It may cause dizziness or swollen ankles. Worsening chest pain is an emergency. Have your kidneys and potassium tested as advised.
pregnancy: It harms the baby's kidneys from mid-pregnancy, so you need another treatment promptly.
breastfeeding: The label advises against breastfeeding on this combination.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease]
