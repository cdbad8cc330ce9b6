name: Dutasteride
ingredients: [dutasteride]
route: oral
class: Prostate-shrinking medicine
category: urinary
otherNames: []
brands: [Avodart, Dutas]
setId: c78d18cf-05df-4154-b2f9-39cc374ca9e3
uses: Shrinks an enlarged prostate, easing urine flow and making surgery less likely.
dosage: Swallow one 0.5 mg capsule whole each day. Its contents irritate the mouth if chewed.
doseFacts:
  - { label: Dose, value: 0.5 mg }
  - { label: Taken, value: Once a day }
interactions: Long courses of ritonavir or ketoconazole may raise its level.
warnings: It halves PSA readings, so tell whoever tests you, and have any rise looked into. Aggressive prostate cancer may be slightly likelier. Do not give blood until six months after the last dose.
pregnancy: It can deform a baby boy's genitals. Pregnant women should not even handle the capsules.
breastfeeding: It is not meant for women, and has not been studied in milk.
pregnancyRisk: avoid
breastfeedingRisk: unknown
