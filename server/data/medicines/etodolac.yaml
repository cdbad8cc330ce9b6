name: Etodolac
ingredients: [etodolac]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Lodine, Lodine XL, Eccoxolac, Etopan]
setId: 188cdd2e-4196-458c-9631-4fa9a0d309b8
boxedWarning: It raises the risk of heart attack and stroke, and can cause stomach ulcers or bleeding without warning; any of these can be fatal. It must not be used around heart bypass surgery.
uses: Relieves osteoarthritis, rheumatoid arthritis and short-term pain.
dosage: For pain, adults take 200 to 400 mg every 6 to 8 hours, up to 1000 mg a day. Arthritis is often treated with 400 or 500 mg twice a day. Slow-release tablets follow a different schedule.
doseFacts:
  - { label: For pain, value: 200–400 mg }
  - { label: Every, value: 6–8 h }
  - { label: Daily limit, value: 1000 mg }
interactions: Warfarin and aspirin add to the bleeding risk. It weakens ACE inhibitors and water tablets, and can make lithium, methotrexate, digoxin and ciclosporin more toxic.
warnings: Black stools, chest pain, slurred speech, swollen ankles or a blistering rash need urgent care. It can harm the kidneys, and is unsafe if aspirin or a similar painkiller has made you wheeze.
pregnancy: From about 20 weeks it can reduce the fluid around the baby, and from 30 weeks it can affect the baby's heart. Ask for another painkiller.
breastfeeding: Whether it enters milk is unknown, and the label advises against nursing on it. Ibuprofen is better studied.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Drinking raises the chance of a stomach bleed.
cautionWith: [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma]
