name: Rimegepant
ingredients: [rimegepant]
route: oral
class: CGRP blocker for migraine
category: nerves
otherNames: []
brands: [Nurtec ODT, Vydura]
setId: 86ef19d2-d6dc-4ac1-a793-dc549cc6bb9b
uses: Treats a migraine attack in adults and, taken regularly, makes attacks less frequent.
dosage: Let one 75 mg tablet melt on or under the tongue when an attack starts, and take no more for 24 hours. For prevention, take 75 mg every other day.
doseFacts:
  - { label: Each dose, value: 75 mg }
  - { label: Limit in 24 hours, value: 75 mg }
interactions: Avoid it with clarithromycin, itraconazole or ritonavir, and leave 48 hours between doses with fluconazole, diltiazem or ciclosporin. Rifampin, carbamazepine and St John's wort stop it working.
warnings: Allergic reactions, with rash or breathlessness, can come days after a dose and need urgent care. It may raise blood pressure or cause cold, painful, discoloured fingers.
pregnancy: Too few pregnancies have been followed to know whether it is safe.
breastfeeding: A small study found very little in milk, although babies were not studied.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [high_blood_pressure]
