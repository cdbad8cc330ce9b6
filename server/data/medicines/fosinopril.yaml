name: Fosinopril
ingredients: [fosinopril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Monopril, Staril]
setId: 0a66f606-5e6f-473d-8a1e-9ef316adb2e2
boxedWarning: It can injure or kill an unborn baby. Call your prescriber as soon as you think you are pregnant.
uses: Lowers blood pressure and helps in heart failure.
dosage: For blood pressure, adults start on 10 mg once a day. Most need 20 to 40 mg, and a few 80 mg.
doseFacts:
  - { label: Usual start, value: 10 mg }
  - { label: Usual range, value: 20–40 mg }
interactions: Potassium tablets and spironolactone can push potassium too high, and lithium builds up. Avoid sacubitril and aliskiren. Diuretics make the first doses more dizzying.
warnings: 'Swelling of the lips, tongue or throat can block the airway: call an ambulance. Anyone who has had that on an ACE inhibitor must not take it. A dry cough is common, and kidney tests are needed.'
pregnancy: It damages the baby's kidneys and skull, and has to be replaced.
breastfeeding: It enters milk, and enalapril is better studied.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Salt substitutes are made of potassium, so ask first.
cautionWith: [kidney_disease, liver_disease]
