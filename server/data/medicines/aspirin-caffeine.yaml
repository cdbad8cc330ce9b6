name: Aspirin with caffeine
ingredients: [aspirin, caffeine]
route: oral
class: Painkiller
category: pain
otherNames: []
brands: [Anacin, BC Powder, Bayer Back & Body, Anadin Original, Cafiaspirina]
setId: 6d254f3f-8223-4a6e-a3b2-f53f145ff3dc
isOverTheCounter: true
uses: Relieves backache, muscle pain and minor arthritis for a short time.
dosage: From age 12, take 2 caplets with a glass of water every 6 hours, and at most 8 a day. Powders hold more aspirin each, so follow their own directions.
doseFacts:
  - { label: One dose, value: 2 caplets }
  - { label: Daily limit, value: 8 caplets }
interactions: Blood thinners, steroids and other anti-inflammatories make stomach bleeding likelier. Ask first if you take medicine for gout, diabetes or arthritis.
warnings: Black stools, vomiting blood, wheezing or facial swelling is an emergency. Children and teenagers with flu or chickenpox must not have it, because of Reye's syndrome. Ringing ears mean too much.
pregnancy: At this strength it can harm the baby from 20 weeks and complicate the birth.
breastfeeding: Painkilling doses of aspirin are avoided; acetaminophen or ibuprofen is preferred.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Three or more drinks a day raises the bleeding risk.
cautionWith: [stomach_ulcer, asthma, kidney_disease, liver_disease, high_blood_pressure, heart_disease]
