name: Phenazopyridine
ingredients: [phenazopyridine]
route: oral
class: Urinary pain reliever
category: urinary
otherNames: [phenazopyridine hydrochloride]
brands: [Pyridium, AZO Urinary Pain Relief, Uristat, Baridium, Uricalm, AZO Standard]
setId: c0e5d32e-075f-4c76-8332-a06560001efe
isOverTheCounter: true
uses: Numbs the burning and urgency of an irritated bladder. It does not cure an infection.
dosage: On prescription, adults take 200 mg three times a day after meals, for no more than 2 days when used with an antibiotic. Shop-bought tablets are weaker and have their own directions.
doseFacts:
  - { label: Prescription dose, value: 200 mg }
  - { label: Doses a day, value: Three }
  - { label: Longest use, value: 2 days }
interactions: It has no major medicine interactions, but its dye spoils urine dipstick tests.
warnings: It turns urine orange and can stain clothes and contact lenses. Do not use it with kidney disease or G6PD deficiency. Yellow or bluish skin, breathlessness, fever or back pain needs prompt care.
pregnancy: Rats showed no harm, but women have not been studied. Urine symptoms in pregnancy always need a same-day check.
breastfeeding: Nothing is known about levels in milk, and it could affect a young baby's red blood cells, so it is better avoided.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [kidney_disease]
