name: Salicylic acid
ingredients: [salicylic acid]
route: topical
class: Wart and verruca remover
category: skin
otherNames: []
brands:
  - Compound W
  - Bazuka Extra Strength
  - Occlusal
  - Wart-Off
  - Duofilm
  - Dr. Scholl's Clear Away
  - Freezone
  - Keralyt
  - Mediplast
  - Salex
  - Virasal
setId: 3878d5a4-8b78-5aec-e063-6294a90ace57
isOverTheCounter: true
uses: Wears away warts and verrucas. Other strengths are sold for corns and acne, with their own directions.
dosage: Soak the wart in warm water for 5 minutes, dry it, and paint on just enough liquid to cover it. Repeat once or twice a day for up to 12 weeks.
doseFacts:
  - { label: Times a day, value: Once or twice }
  - { label: Longest use, value: 12 weeks }
interactions: On a small patch it does not affect other medicines. Retinoids or other peeling products on the same skin add to irritation.
warnings: Ask a doctor first if you have diabetes or poor circulation, as it can cause an ulcer. Keep it off the face, moles and broken skin, and away from flames. If it gets in an eye, rinse for 15 minutes.
pregnancy: Treating a small area for a short time is considered fine, since little is absorbed.
breastfeeding: It is unlikely to reach the milk. Keep treated skin away from the baby's mouth.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [diabetes]
