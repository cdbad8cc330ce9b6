name: Clindamycin with benzoyl peroxide
ingredients: [benzoyl peroxide, clindamycin]
route: topical
class: Combination acne gel
category: skin
otherNames: []
brands: [Duac, BenzaClin, Onexton, Acanya, Neuac]
setId: be216018-c30d-4184-9152-ae238e3edac4
uses: Treats red, inflamed acne.
dosage: Each evening, wash and dry your face and smooth on a thin layer. Avoid the eyes, lips and broken skin.
doseFacts:
  - { label: How often, value: Each evening }
interactions: Do not pair it with erythromycin skin products. Peeling or abrasive treatments increase irritation.
warnings: It is unsuitable after Crohn's disease or colitis, and significant diarrhoea needs prompt advice. Limit sun, and expect it to bleach towels and hair.
pregnancy: The combination has not been studied in pregnant women.
breastfeeding: It is not known whether the gel puts any clindamycin into milk. Swallowed clindamycin does reach milk, so the label advises against the gel while breastfeeding; ask your prescriber.
pregnancyRisk: unknown
breastfeedingRisk: caution
