name: Tiotropium
ingredients: [tiotropium]
route: inhaled
class: Long-acting airway opener
category: breathing
otherNames: [tiotropium bromide]
brands: [Spiriva, Spiriva Respimat, Spiriva HandiHaler, Braltus, Tiova]
setId: 496b38ee-45b6-4bb2-a35e-9023c3b73719
uses: Keeps the airways open in COPD and makes flare-ups less frequent. The mist inhaler is also used for asthma.
dosage: With the powder inhaler, load one capsule once a day and breathe in from it twice. Never swallow the capsules, and take only one dose in 24 hours. The mist inhaler has no capsules and its own directions.
doseFacts:
  - { label: Inhale once a day, value: One capsule }
interactions: Avoid ipratropium and other inhalers of the same kind unless told otherwise. Bladder medicines and similar drying drugs add to its side effects.
warnings: It will not relieve sudden breathlessness, so carry your reliever. An allergy to ipratropium rules it out. Get urgent care for a painful red eye with haloes, being unable to pass urine, facial swelling or wheeze straight after a dose.
pregnancy: Human data are limited; animal studies found no birth defects.
breastfeeding: It has not been measured in human milk, though little enters the blood.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
