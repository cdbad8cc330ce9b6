name: Telmisartan
ingredients: [telmisartan]
route: oral
class: Angiotensin receptor blocker
category: heart
otherNames: []
brands: [Micardis, Pritor, Tolura, Telma, Telmikind, Tazloc, Telsartan]
setId: c6eb489d-2946-4c14-839f-d4af761ead31
boxedWarning: It can cause serious injury or death to a developing baby. Let your prescriber know as soon as you are pregnant, so that you can be switched.
uses: Treats high blood pressure, and lowers the risk of heart attack and stroke in people who cannot take an ACE inhibitor.
dosage: Adults usually start on 40 mg once a day, within a range of 20 to 80 mg; the full effect takes about 4 weeks. For heart protection the dose is 80 mg.
doseFacts:
  - { label: 'Start, once a day', value: 40 mg }
  - { label: Daily range, value: 20–80 mg }
interactions: It raises digoxin and lithium levels. Avoid combining it with an ACE inhibitor or aliskiren. Potassium supplements and spironolactone can cause high potassium, and anti-inflammatories can harm the kidneys.
warnings: Dizziness is likelier if you are dehydrated or on water tablets. Kidney function and potassium need checking, and liver or bile duct disease makes it build up. Get emergency help for swelling of the face or throat.
pregnancy: Use after the first three months reduces the baby's kidney function and the fluid around them. Seek a replacement the same day.
breastfeeding: Human milk has not been tested and the label advises against breastfeeding, so ask for an alternative.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Check with your doctor before using potassium salt substitutes.
cautionWith: [kidney_disease, liver_disease]
