name: Atomoxetine
ingredients: [atomoxetine]
route: oral
class: Non-stimulant for ADHD
category: mental_health
otherNames: []
brands: [Strattera, Axepta]
setId: d7002d75-edad-4141-91bf-7eebf50ad1aa
boxedWarning: It can bring on suicidal thoughts in children and teenagers. Families should watch for changes in mood or behaviour, especially early on.
uses: Treats ADHD in adults and in children of school age.
dosage: Adults, and children over 70 kg, start on 40 mg a day and move to 80 mg after at least 3 days, with a limit of 100 mg. Lighter children start at 0.5 mg per kg a day and aim for 1.2 mg per kg.
doseFacts:
  - { label: Adult daily start, value: 40 mg }
  - { label: Usual daily target, value: 80 mg }
  - { label: Daily limit, value: 100 mg }
interactions: It must not be taken within 2 weeks of an MAOI. Fluoxetine, paroxetine and quinidine raise its level, and salbutamol can add to a fast pulse.
warnings: It raises pulse and blood pressure. Get urgent care for chest pain, yellow skin, dark urine or a prolonged erection. It is not for people with severe heart or blood vessel disease, narrow-angle glaucoma or phaeochromocytoma.
pregnancy: Human studies are too small to settle the risk.
breastfeeding: It probably enters milk, but this has not been measured.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, high_blood_pressure, liver_disease]
