name: Acetaminophen, pamabrom and pyrilamine
ingredients: [acetaminophen, pamabrom, pyrilamine]
route: oral
class: Period pain remedy
category: womens_health
otherNames: []
brands: [Pamprin Multi-Symptom, Premsyn PMS]
setId: 6a945066-7714-45c0-9225-a921879f6a45
isOverTheCounter: true
uses: Eases the cramps, headache and bloating of a period.
dosage: From age 12, a dose is 2 caplets. Leave 6 hours between doses, and keep to 6 caplets a day.
doseFacts:
  - { label: One dose, value: 2 caplets }
  - { label: Daily limit, value: 6 caplets }
interactions: Do not combine it with anything else containing acetaminophen (paracetamol). Sedatives add to drowsiness, and warfarin users should ask first.
warnings: Taking too much can ruin the liver, so get help for any overdose. It may make you too sleepy to drive. Ask first if you have glaucoma.
pregnancy: It is not meant for pregnancy, when cramps or bleeding need a midwife or doctor.
breastfeeding: The antihistamine can make a baby drowsy.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Avoid alcohol, which adds to sleepiness and liver strain.
cautionWith: [liver_disease, copd]
