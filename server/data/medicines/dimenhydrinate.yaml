name: Dimenhydrinate
ingredients: [dimenhydrinate]
route: oral
class: Travel sickness antihistamine
category: stomach
otherNames: []
brands: [Dramamine, Gravol, Driminate, Dramin, TripTone]
setId: c4077301-db6c-473d-beb3-232d7134a13a
isOverTheCounter: true
uses: Prevents and treats the nausea and dizziness of motion sickness.
dosage: From age 12, take 1 to 2 of the 50 mg tablets every 4 to 6 hours, up to 8 in 24 hours. Ages 6 to under 12 take half to 1 tablet every 6 to 8 hours, up to 3. Start half an hour to an hour before travelling.
doseFacts:
  - { label: Age 12 and over, value: 1–2 tablets }
  - { label: Every, value: 4–6 h }
  - { label: Daily limit, value: 8 tablets }
interactions: Sedatives, tranquillisers and other antihistamines increase the drowsiness.
warnings: It can make you too sleepy to drive. Ask first with glaucoma, an enlarged prostate or lung disease, or for a child under 2. Dramamine Less Drowsy is a different medicine, meclizine, with a much lower tablet limit.
pregnancy: It has long been used for pregnancy sickness, but the label says to get professional advice first.
breastfeeding: An occasional dose is unlikely to matter, but regular use may make a baby drowsy.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Avoid alcoholic drinks while it is working.
cautionWith: [copd]
