name: Colestipol
ingredients: [colestipol]
route: oral
class: Bile acid binder
category: heart
otherNames: []
brands: [Colestid]
setId: 4e89bf6e-c78a-402e-9cb2-8d02f6047d68
uses: Lowers LDL cholesterol when diet is not enough.
dosage: Granules start at 5 grams once or twice a day, and can be built up over months to six packets a day. Always stir them into a drink, since dry granules can choke.
doseFacts:
  - { label: Usual start, value: 5 grams }
interactions: It traps many medicines, among them thyroid hormone, digoxin, diuretics and mycophenolate. Take others an hour before it or four hours after.
warnings: Constipation is common and can be severe, so drink plenty. Long use can leave you short of vitamins A, D and K.
pregnancy: It is not absorbed, but can block vitamins that the baby needs.
breastfeeding: None reaches the milk, though your own vitamin levels may need checking.
pregnancyRisk: caution
breastfeedingRisk: low
