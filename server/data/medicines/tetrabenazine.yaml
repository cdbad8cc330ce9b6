name: Tetrabenazine
ingredients: [tetrabenazine]
route: oral
class: Medicine for involuntary movements
category: nerves
otherNames: []
brands: [Xenazine, Nitoman]
setId: 471ac1d8-e3ad-7729-87c5-c26ae92c32eb
boxedWarning: It can bring on depression and suicidal thoughts, and must not be used by anyone who is suicidal or whose depression is not under control. Families should report changes in mood at once.
uses: Reduces the jerky movements of Huntington's disease.
dosage: It starts at 12.5 mg a day and rises by 12.5 mg each week, in divided doses. Going above 50 mg a day needs a gene test first.
doseFacts:
  - { label: First week, value: 12.5 mg a day }
interactions: MAO inhibitors, reserpine, deutetrabenazine and valbenazine must not be taken with it. Fluoxetine and paroxetine make it build up. Antipsychotics add to stiffness and to its effect on heart rhythm.
warnings: Fever with rigid muscles or confusion is an emergency. Sleepiness, restlessness and slowness often mean the dose is too high. It is not for anyone whose liver is impaired.
pregnancy: Human data are lacking, and more animal offspring died in studies.
breastfeeding: Whether it reaches human milk is not known.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol deepens the drowsiness.
cautionWith: [depression_or_anxiety, liver_disease, heart_disease]
