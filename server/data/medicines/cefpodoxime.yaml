name: Cefpodoxime
ingredients: [cefpodoxime]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Vantin, Orelox, Cepodem, Monocef-O]
setId: 59d848e9-de7a-669b-e063-6394a90a2b35
uses: Treats mild to moderate bacterial infections of the throat, sinuses, chest, skin and urine.
dosage: 'From age 12, it is taken every 12 hours: 100 mg for the throat or bladder, 200 mg for the chest or sinuses, and 400 mg for skin.'
doseFacts:
  - { label: Adults, value: 100–400 mg }
  - { label: How often, value: Every 12 hours }
interactions: Antacids and acid reducers such as famotidine cut the amount absorbed.
warnings: It is not for anyone allergic to cephalosporins; say so if penicillin has ever upset you. A swollen face or difficult breathing is an emergency, and bloody or lasting diarrhoea needs testing.
pregnancy: No harm appeared in animal studies, and related antibiotics are routinely given.
breastfeeding: The label is cautious, but levels in milk are low and its class is generally used while feeding.
pregnancyRisk: low
breastfeedingRisk: low
food: Tablets are absorbed better with food.
cautionWith: [kidney_disease]
