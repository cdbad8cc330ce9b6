name: Candesartan
ingredients: [candesartan]
route: oral
class: Angiotensin receptor blocker
category: heart
otherNames: [candesartan cilexetil]
brands: [Atacand, Amias, Blopress, Adesan]
setId: 4621249c-1f44-4d95-8513-a1a2b1859e41
boxedWarning: It can injure or kill a developing baby. Tell your prescriber immediately if you become pregnant.
uses: Lowers high blood pressure and treats heart failure.
dosage: For blood pressure, the label's usual adult start is 16 mg once a day, within a range of 8 to 32 mg daily. Heart failure starts lower. Children from age 1 are dosed by weight.
doseFacts:
  - { label: Usual daily range, value: 8–32 mg }
interactions: Potassium supplements and spironolactone can raise potassium too far. Lithium may build up, and anti-inflammatories or ACE inhibitors strain the kidneys. With diabetes, aliskiren is ruled out.
warnings: It can make you faint if you are dehydrated, so ask for advice during vomiting or diarrhoea. Kidney function and potassium need blood tests.
pregnancy: After the first three months it damages the baby's kidneys and lungs. Arrange a replacement without delay.
breastfeeding: The label advises against it, for fear of effects on the baby's kidneys.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid salt substitutes that contain potassium.
cautionWith: [kidney_disease]
