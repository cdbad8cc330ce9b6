name: Oxymetazoline nasal spray
ingredients: [oxymetazoline]
route: nasal
class: Decongestant nasal spray
category: allergy_and_colds
otherNames: [oxymetazoline]
brands: [Afrin, Vicks Sinex, Zicam Sinus Relief, Dristan 12 Hour, Nasivion, Drixine, Iliadin, Nostrilla]
setId: 61d7db6f-1180-4ed5-9ad4-c98b3964536b
isOverTheCounter: true
uses: Unblocks a nose stuffed up by a cold, hay fever or sinus congestion.
dosage: From age 6, use 2 or 3 sprays in each nostril, leaving 10 to 12 hours between doses and using it no more than twice a day. Do not go on for longer than 3 days.
doseFacts:
  - { label: Each nostril, value: 2–3 sprays }
  - { label: Every, value: 10–12 h }
  - { label: Longest use, value: 3 days }
interactions: With an MAOI antidepressant it could raise blood pressure sharply. Decongestant tablets add to its effects.
warnings: Using it for longer makes the blockage come back worse. Ask first if you have heart or thyroid disease, high blood pressure, diabetes or prostate trouble. A child who swallows any needs emergency care.
pregnancy: Evidence is thin, so try saline first and ask your midwife, particularly if your blood pressure is high.
breastfeeding: Little is expected to reach the milk from a few days' use in the nose, but the label says to check with a health professional first.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [heart_disease, high_blood_pressure, diabetes, thyroid_disease]
