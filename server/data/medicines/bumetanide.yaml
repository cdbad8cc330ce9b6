name: Bumetanide
ingredients: [bumetanide]
route: oral
class: Loop water tablet
category: heart
otherNames: []
brands: [Bumex, Burinex]
setId: de008936-e8a3-4e65-bb6a-d925b68a5f50
boxedWarning: Too much can drain the body of water and salts, so the dose must be fitted to you and supervised.
uses: Clears fluid that has built up from heart, liver or kidney disease.
dosage: Most adults take 0.5 to 2 mg once a day. The prescriber may add doses 4 to 5 hours apart, to a limit of 10 mg daily.
doseFacts:
  - { label: Usual daily dose, value: 0.5–2 mg }
  - { label: Daily limit, value: 10 mg }
interactions: It can make lithium toxic, and low potassium makes digoxin riskier. Aminoglycoside antibiotics add to hearing damage. Anti-inflammatories blunt it and strain the kidneys.
warnings: Cramps, great thirst, faintness or passing very little urine need prompt advice, as does vomiting or diarrhoea. Salts and kidney function are checked by blood test.
pregnancy: There are no adequate studies in pregnant women.
breastfeeding: The label advises against breastfeeding, and strong water tablets may reduce supply.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease]
