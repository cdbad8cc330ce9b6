name: Hydrocortisone cream
ingredients: [hydrocortisone]
route: topical
class: Mild steroid cream
category: skin
otherNames: [hydrocortisone ointment]
brands:
  - Cortizone-10
  - Cortaid
  - HC45
  - Dermacort
  - Hytone
  - Mildison
  - Efcortelan
  - Cortizone
  - Locoid
  - Westcort
  - Pandel
  - Ala-Cort
  - Texacort
  - Proctosol-HC
  - Proctozone-HC
  - Anusol-HC
  - Procto-Med HC
  - Preparation H Hydrocortisone
  - DermAid
  - Sigmacort
  - Scalpicin
  - Aquanil HC
setId: 00040bfe-001a-484e-bec0-e21e8b27f369
isOverTheCounter: true
uses: Settles itching and redness from eczema, insect bites and contact rashes.
dosage: From age 2, spread a little on the itchy skin no more than 3 to 4 times a day. See a doctor if it is no better after 7 days, or before using it on a younger child. Prescription creams can be much stronger, and follow their own directions.
doseFacts:
  - { label: At most, value: 3–4 times a day }
  - { label: Get advice after, value: 7 days }
interactions: Used on small areas, it is unlikely to affect other medicines. Do not layer it with another steroid cream.
warnings: Keep it out of the eyes, and off nappy rash and broken or infected skin. Long use can thin the skin, especially on the face.
pregnancy: Short use of a mild steroid on small areas is common in pregnancy.
breastfeeding: Suitable for most skin; wipe any off the breast before a feed.
pregnancyRisk: low
breastfeedingRisk: low
