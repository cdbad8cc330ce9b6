name: Mometasone with formoterol
ingredients: [formoterol, mometasone]
route: inhaled
class: Steroid and long-acting opener inhaler
category: breathing
otherNames: []
brands: [Dulera, Zenhale]
setId: 8f399784-f257-4f31-b3dc-368bf2a1864d
uses: Keeps asthma under control, from the age of five.
dosage: Shake it and take two puffs morning and evening, never more. Rinse your mouth and spit afterwards.
doseFacts:
  - { label: Dose, value: Two puffs }
  - { label: How often, value: Twice a day }
interactions: Ritonavir and ketoconazole increase the steroid's effects on the body. Beta blockers oppose it, and a second long-acting opener is dangerous.
warnings: Use your reliever for sudden symptoms, and get help if you need it more and more. It can cause thrush, and over years affect growth, bones and eyes.
pregnancy: It is little studied, but uncontrolled asthma is the greater danger. Keep using it while you ask.
breastfeeding: It has not been measured in milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_disease, diabetes, weak_immune_system, high_blood_pressure, thyroid_disease, epilepsy]
