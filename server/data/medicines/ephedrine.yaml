name: Ephedrine
ingredients: [ephedrine]
route: oral
class: Stimulant airway opener
category: breathing
otherNames: [ephedrine sulfate]
brands: [Bronkaid Max]
setId: e338deef-efad-1d82-e053-2995a90a1bf9
isOverTheCounter: true
uses: Gives short-term relief of mild, occasional asthma symptoms.
dosage: From age 12, take one 25 mg caplet every 4 hours if needed, up to 6 in 24 hours. It is not for younger children.
doseFacts:
  - { label: Age 12 and over, value: 25 mg }
  - { label: Every, value: 4 h }
  - { label: Daily limit, value: 6 caplets }
interactions: It must not be used within two weeks of an MAOI. Decongestants and other stimulants add to its effect on the heart.
warnings: It raises pulse and blood pressure, and with them the risk of a heart attack or stroke. Get urgent care if breathing is no better within an hour. It does not replace prescribed inhalers.
pregnancy: It can speed the baby's heart, and inhalers are a safer way to treat asthma.
breastfeeding: It may make a baby irritable and wakeful.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Avoid caffeine while taking it.
cautionWith: [heart_disease, high_blood_pressure, thyroid_disease, diabetes, stroke, epilepsy]
