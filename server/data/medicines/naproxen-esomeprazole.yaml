name: Naproxen with esomeprazole
ingredients: [esomeprazole, naproxen]
route: oral
class: Anti-inflammatory with stomach protection
category: pain
otherNames: []
brands: [Vimovo]
setId: 65b892f2-8385-4bb0-8121-a58b01e8d13d
boxedWarning: Naproxen can cause a heart attack, a stroke, or bleeding and holes in the gut, any of which can be fatal. It must not be used around heart bypass surgery.
uses: Relieves arthritis while lowering the chance of a stomach ulcer. It is too slow for sudden pain.
dosage: Adults swallow one 375/20 mg or 500/20 mg tablet whole twice a day, at least 30 minutes before food.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: How often, value: Twice a day }
interactions: It must not be taken with rilpivirine tablets. It weakens clopidogrel, and raises lithium and methotrexate. Blood thinners and other anti-inflammatories add to bleeding.
warnings: Get emergency care for chest pain, slurred speech, black stools, wheezing or a severe rash. It is avoided in kidney disease. Long use can lower magnesium and vitamin B12. Anyone who has had asthma or hives from aspirin or a similar painkiller must not take it.
pregnancy: From about 20 weeks it can harm the baby's kidneys, and later the heart.
breastfeeding: Naproxen lingers in milk, so ibuprofen is usually preferred.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Drinking raises the chance of stomach bleeding.
cautionWith:
  [stomach_ulcer, heart_disease, heart_failure, stroke, high_blood_pressure, kidney_disease, liver_disease, asthma]
