name: Doxylamine
ingredients: [doxylamine]
route: oral
class: Antihistamine sleep aid
category: mental_health
otherNames: [doxylamine succinate]
brands: [Unisom SleepTabs, Unisom, Restavit, Dozile]
setId: 005b5ad8-d762-46b5-a7a5-e0ff11ba936a
isOverTheCounter: true
uses: Helps you fall asleep on occasional bad nights.
dosage: From age 12, take one tablet 30 minutes before bed, and only when you have a full night to sleep.
doseFacts:
  - { label: Age 12 and over, value: One tablet }
  - { label: Before bed, value: 30 min }
interactions: Ask before combining it with sedatives, other sleep aids or antihistamines. Some night-time cold remedies already contain it.
warnings: Do not drive after taking it. Check first if you have glaucoma or an enlarged prostate. Sleeplessness beyond two weeks needs a doctor.
pregnancy: It is well studied as part of a pregnancy sickness treatment, with no rise in birth defects. The sleep aid's own label still says to ask a professional before use.
breastfeeding: It probably enters milk and may make a baby sleepy or irritable.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Avoid alcohol on the nights you use it.
cautionWith: [copd]
