name: Phendimetrazine
ingredients: [phendimetrazine]
route: oral
class: Stimulant appetite suppressant
category: hormones
otherNames: [phendimetrazine tartrate]
brands: [Bontril, Prelu-2, Plegine]
setId: 05bb0569-4eed-2139-e063-6394a90acb6c
uses: Curbs appetite for a few weeks in adults with obesity when diet and exercise alone have not worked.
dosage: The usual dose is one 35 mg tablet two or three times a day, an hour before meals. Some people need only 17.5 mg at a time.
doseFacts:
  - { label: 'Adults, before meals', value: 35 mg }
  - { label: Doses a day, value: Two or three }
interactions: Within 14 days of an MAOI it can cause a dangerous surge in blood pressure. It must not be combined with other stimulants or slimming products, herbal ones included.
warnings: New breathlessness, chest pain, fainting or swollen ankles may mean damage to the lung arteries or heart valves and needs urgent care. It can be addictive. It is unsuitable with heart disease, high blood pressure, glaucoma, an overactive thyroid, agitation or past drug misuse.
pregnancy: Slimming medicines must not be used in pregnancy, as weight loss can harm the baby. Tell your prescriber straight away.
breastfeeding: It should not be taken while breastfeeding, since a stimulant in milk could harm the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, high_blood_pressure, thyroid_disease, stroke, heart_failure]
