name: Deflazacort
ingredients: [deflazacort]
route: oral
class: Corticosteroid
category: hormones
otherNames: []
brands: [Emflaza, Calcort, Defcort, Jaythari, Kymbee, Pyquvi]
setId: 31b347d2-f156-4055-9d8f-7cf0df420296
uses: Slows muscle weakening in Duchenne muscular dystrophy. Outside the US it is used as a general steroid too.
dosage: For Duchenne the dose is about 0.9 mg per kg once a day. After more than a few days it has to be tapered, never ended abruptly.
doseFacts:
  - { label: Duchenne, value: 0.9 mg/kg }
  - { label: Taken, value: Once a day }
interactions: Clarithromycin, fluconazole and diltiazem can triple its level, while rifampin and carbamazepine weaken it. Live vaccines are given well before it starts.
warnings: It hides and worsens infections, so act early on fever or contact with chickenpox or measles. Severe belly pain is an emergency. Long use affects bones, eyes, growth, mood and blood sugar.
pregnancy: Steroids are used when needed; after high doses the newborn's adrenal glands are checked.
breastfeeding: It enters milk, and high doses could slow a baby's growth.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Do not take it with grapefruit juice.
cautionWith: [diabetes, high_blood_pressure, heart_failure, stomach_ulcer, weak_immune_system, depression_or_anxiety]
