name: Acetaminophen
ingredients: [acetaminophen]
route: oral
class: Pain and fever reliever
category: pain
otherNames: [paracetamol, APAP]
brands:
  - Tylenol
  - Panadol
  - Calpol
  - Mapap
  - Hedex
  - Disprol
  - FeverAll
  - Tylenol Arthritis
  - Panadol Advance
  - Crocin
  - Dolo
  - Panamax
  - Tempra
  - Tafirol
  - Doliprane
  - Dafalgan
  - Efferalgan
  - Panado
  - Pacimol
  - Dymadon
  - Panadol Osteo
  - Acephen
  - Pharbetol
  - Genapap
  - Q-Pap
  - Silapap
  - Little Fevers
  - Tactinal
  - Aphen
setId: 0005aafa-08f8-4990-a54d-cc097195708f
isOverTheCounter: true
uses: Brings down a fever and eases everyday pain such as headache, toothache, backache, period cramps and the aches of a cold.
dosage: From age 12, take 2 of the 500 mg tablets every 6 hours, and no more than 6 in 24 hours unless a doctor says so. Stronger or slow-release tablets have their own limits, printed on the pack. See a doctor if you need it beyond 10 days. Younger children need a children's product, measured by their weight or age.
doseFacts:
  - { label: 500 mg size (age 12+), value: 2 tablets }
  - { label: Every, value: 6 h }
  - { label: Daily limit, value: 6 tablets }
interactions: Many cold remedies and prescription painkillers already contain it, so read each pack and use only one at a time. Check with a pharmacist first if you take warfarin.
warnings: More than 4,000 mg in a day can severely damage the liver. After an overdose get emergency help at once, even if you feel well. A red, blistering rash needs urgent care, and a fever lasting over 3 days needs a doctor.
pregnancy: The usual first choice for pain or fever in pregnancy. The label is more cautious and says to ask a professional first; take the least that helps.
breastfeeding: Only a little reaches the milk, and it is widely used at normal doses after birth, although the pack says to get advice first.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Three or more drinks a day make liver damage more likely.
cautionWith: [liver_disease]
