name: Pemetrexed
ingredients: [pemetrexed]
route: injection
class: Antifolate chemotherapy
category: cancer
otherNames: []
brands: [Alimta, Pemfexy, Axtle]
setId: 4cc1574b-3d2f-489b-9ad3-55695bb97200
uses: Treats non-squamous lung cancer and mesothelioma.
dosage: It is a 10-minute drip every 21 days, dosed by body size. Daily folic acid from 7 days before, and vitamin B12 injections, are an essential part of it.
interactions: Ibuprofen and similar painkillers slow its removal when the kidneys are below par, and are then avoided around each dose.
warnings: Fever, a blistering rash, new breathlessness or passing little urine needs hospital care.
pregnancy: It causes birth defects in animals, and must be avoided.
breastfeeding: Do not breastfeed while you are having it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease, weak_immune_system]
