name: Benzocaine
ingredients: [benzocaine]
route: topical
class: Mouth-numbing anaesthetic
category: pain
otherNames: []
brands: [Orajel, Anbesol, HurriCaine, Ultra Chloraseptic, Americaine, Boil-Ease, Topex, Zilactin-B, Kank-A]
setId: 255fba91-6357-4414-ad23-a18694ef886b
isOverTheCounter: true
uses: Numbs a sore mouth or throat for a short while.
dosage: Use it on the sore spot up to four times a day. Supervise children under 12, and never use it under age 2 or for teething.
doseFacts:
  - { label: 'Each day, at most', value: Four times }
interactions: Dapsone, nitrates and other local anaesthetics add to the risk of the blood disorder described in the warnings.
warnings: Do not use it if you are allergic to a local anaesthetic. It can, rarely, stop the blood carrying oxygen (methaemoglobinaemia). Grey or blue skin, breathlessness or a racing heart needs an ambulance. See someone about a bad sore throat after 2 days or a sore mouth after 7.
pregnancy: It has not been well studied; ask a pharmacist or dentist first.
breastfeeding: There are no data on milk. Never put it on the nipple.
pregnancyRisk: unknown
breastfeedingRisk: unknown
