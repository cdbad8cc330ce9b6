name: Simethicone
ingredients: [simethicone]
route: oral
class: Wind and bloating remedy
category: stomach
otherNames: [simeticone, activated dimeticone]
brands: [Gas-X, Mylicon, Infacol, Phazyme, Wind-eze, WindSetlers, Luftal, Degas, Little Remedies Gas Relief, Mytab Gas]
setId: 1e8dc937-ad86-4560-bcc1-3f23fbfe8c64
isOverTheCounter: true
uses: Eases the pressure and bloating of trapped wind.
dosage: Adults swallow one or two 125 mg capsules after meals and at bedtime as needed, up to 4 capsules in 24 hours. Stronger capsules and infant drops have their own directions.
doseFacts:
  - { label: 'Adults, 125 mg size', value: 1–2 capsules }
  - { label: Daily limit, value: 4 × 125 mg }
interactions: It may reduce absorption of levothyroxine, so keep the two a few hours apart.
warnings: Side effects are rare. Bloating that keeps returning, or comes with severe pain, vomiting or weight loss, needs a doctor.
pregnancy: It is not absorbed from the gut and is considered safe.
breastfeeding: None reaches the milk.
pregnancyRisk: low
breastfeedingRisk: low
