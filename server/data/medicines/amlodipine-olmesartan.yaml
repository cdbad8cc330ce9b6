name: Amlodipine with olmesartan
ingredients: [amlodipine, olmesartan]
route: oral
class: Calcium blocker with angiotensin blocker
category: heart
otherNames: []
brands: [Azor, Sevikar]
setId: c5535406-b63b-49aa-88b9-169aaf0ed08e
boxedWarning: It can injure or kill a baby in the womb. Call your prescriber straight away if you are pregnant.
uses: Lowers blood pressure by relaxing blood vessels in two ways.
dosage: The usual start is 5/20 mg once a day. After 1 to 2 weeks it can go up, as far as 10/40 mg.
doseFacts:
  - { label: Usual start, value: 5/20 mg }
  - { label: Daily limit, value: 10/40 mg }
interactions: It raises simvastatin, cyclosporine, tacrolimus and lithium. Avoid aliskiren and ACE inhibitors, and take care with potassium and anti-inflammatories.
warnings: Ankle swelling is common. Report fainting, worse chest pain, or chronic diarrhoea with weight loss. Kidney function and potassium need checks.
pregnancy: Olmesartan damages the baby's kidneys, so another medicine is needed.
breastfeeding: The label does not recommend it while feeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease, liver_disease]
