name: Caffeine
ingredients: [caffeine]
route: oral
class: Alertness aid
category: nerves
otherNames: []
brands: [NoDoz, Vivarin, Pro Plus, Stay Awake, Jet-Alert]
setId: 00cc94fa-23b7-4148-87a3-669111267522
isOverTheCounter: true
uses: Helps you stay alert on an occasion when you are tired.
dosage: From age 12, take 1 tablet, leaving at least 3 to 4 hours before another. It is no substitute for sleep.
doseFacts:
  - { label: Age 12 and over, value: 1 tablet }
  - { label: Leave at least, value: 3–4 h }
interactions: Ciprofloxacin and fluvoxamine make it last much longer. It adds to the effects of theophylline, decongestants and other stimulants.
warnings: Too much causes jitters, poor sleep and a racing heart. See a doctor if tiredness keeps coming back.
pregnancy: High intake is linked to miscarriage and low birth weight, and one tablet can use up a whole day's advised allowance.
breastfeeding: It enters milk, and large amounts can make a baby restless.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Cut down on coffee, tea, cola and energy drinks while using it.
