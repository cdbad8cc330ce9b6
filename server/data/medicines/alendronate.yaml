name: Alendronate
ingredients: [alendronate]
route: oral
class: Bisphosphonate bone strengthener
category: bones_and_joints
otherNames: [alendronic acid, alendronate sodium]
brands: [Fosamax, Binosto, Osteofos]
setId: 54d6543d-4239-58b1-e054-00144ff88e88
uses: Strengthens bone to treat or prevent osteoporosis, and treats Paget's disease.
dosage: Osteoporosis is treated with 70 mg once a week; a few people have a 10 mg tablet daily instead. On getting up, swallow it whole with a full glass of plain water, except for fizzy Binosto, which must be dissolved first. Stay upright, and wait at least 30 minutes before any food, drink or other medicine.
doseFacts:
  - { label: Weekly tablet, value: 70 mg }
  - { label: Stay upright for, value: 30 min }
interactions: Calcium, iron and antacids block its absorption, so take them later in the day. Aspirin and anti-inflammatories add to stomach irritation.
warnings: 'It is not for anyone with a narrowed or slow-emptying gullet or low calcium, or who cannot stay upright. It can ulcerate the gullet: call a doctor before the next dose if swallowing hurts or you have new heartburn. Report thigh, groin or jaw pain, and tell your dentist that you take it.'
pregnancy: It stays in bone for years and could affect a baby's skeleton. Tell your prescriber if you are pregnant or planning to be.
breastfeeding: Nobody has established whether it enters milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Food, coffee, juice and even mineral water stop it being absorbed.
isWeekly: true
cautionWith: [stomach_ulcer, kidney_disease]
