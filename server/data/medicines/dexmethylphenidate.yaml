name: Dexmethylphenidate
ingredients: [dexmethylphenidate]
route: oral
class: Stimulant for ADHD
category: mental_health
otherNames: []
brands: [Focalin, Focalin XR]
setId: dd659d39-41f5-4612-8f17-bad602b4784d
boxedWarning: It has a high potential for misuse and addiction, and misuse can end in overdose and death.
uses: Treats ADHD from age 6.
dosage: Slow-release capsules start at 5 mg each morning for children and 10 mg for adults. They can be raised weekly, to limits of 30 mg and 40 mg a day. The contents may be sprinkled on apple sauce.
doseFacts:
  - { label: Child's start (XR), value: 5 mg }
  - { label: Adult start (XR), value: 10 mg }
  - { label: How often, value: Each morning }
interactions: An MAOI within 14 days can cause a blood pressure crisis. It may weaken blood pressure treatment. Tell an anaesthetist that you take it.
warnings: Chest pain, fainting, hallucinations or a prolonged erection needs urgent care. Pulse, blood pressure and a child's growth should be followed. Store it securely.
pregnancy: Studies of methylphenidate have not identified birth defects, but stimulants may reduce blood flow to the placenta.
breastfeeding: Very little reaches milk. Watch for poor sleep or slow weight gain in the baby.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [heart_disease, high_blood_pressure]
