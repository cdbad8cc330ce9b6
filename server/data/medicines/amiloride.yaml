name: Amiloride
ingredients: [amiloride]
route: oral
class: Potassium-sparing water tablet
category: heart
otherNames: []
brands: [Midamor]
setId: 18d551a9-ffc7-4b14-adbd-92d84aa8e966
uses: Added to other water tablets for heart failure or high blood pressure, to keep potassium from falling.
dosage: The usual dose is 5 mg a day with food, raised to 10 mg if needed. More than that is rarely used and needs close blood tests.
doseFacts:
  - { label: Usual dose, value: 5–10 mg }
  - { label: How often, value: Once a day }
interactions: It must not be combined with spironolactone, triamterene or, as a rule, potassium supplements. ACE inhibitors, sartans, ciclosporin and tacrolimus also raise potassium. Lithium can build up.
warnings: High potassium can be fatal, so it is ruled out by poor kidney function and needs care with diabetes or old age. Muscle weakness, tingling or a slow, uneven pulse needs urgent care.
pregnancy: It has not been properly studied in pregnant women.
breastfeeding: It is not known whether any reaches the milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Avoid potassium salt substitutes and a diet very rich in potassium.
cautionWith: [kidney_disease, diabetes]
