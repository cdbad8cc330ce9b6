name: Deutetrabenazine
ingredients: [deutetrabenazine]
route: oral
class: Medicine for involuntary movements
category: nerves
otherNames: []
brands: [Austedo, Austedo XR]
setId: 7ea3c60a-45c7-44cc-afc2-d87fa53993c0
boxedWarning: In Huntington's disease it can bring on depression and suicidal thoughts. Family should watch for changes in mood and report them at once. It is not given to those who are already suicidal or whose depression is poorly treated.
uses: Reduces the involuntary movements of tardive dyskinesia and Huntington's disease.
dosage: It starts at 12 mg a day and rises by 6 mg each week, to 48 mg at most. With ordinary tablets that total is taken as two doses with food, and with extended-release ones as one. Neither kind may be broken.
doseFacts:
  - { label: Usual start, value: 12 mg a day }
  - { label: Daily limit, value: 48 mg }
interactions: It must not be combined with MAO inhibitors, reserpine, tetrabenazine or valbenazine. Fluoxetine, paroxetine and bupropion raise its level, and antipsychotics add to stiffness and restlessness.
warnings: High fever with rigid muscles is an emergency. Report fainting, falls or being unable to keep still. Liver disease rules it out.
pregnancy: There is not enough information to judge the risk.
breastfeeding: It has not been measured in milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol worsens the sleepiness.
cautionWith: [depression_or_anxiety, liver_disease, heart_disease]
