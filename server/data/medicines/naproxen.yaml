name: Naproxen
ingredients: [naproxen]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: [naproxen sodium]
brands:
  - Aleve
  - Naprosyn
  - Anaprox
  - Naprelan
  - EC-Naprosyn
  - Feminax Ultra
  - Synflex
  - Flanax
  - Naprogesic
  - Apronax
  - Inza
  - Proxen
  - Mediproxen
setId: 5954565a-d9bd-9e26-e063-6294a90a03cb
isOverTheCounter: true
boxedWarning: It increases the chance of heart attack and stroke, and of ulcers and bleeding in the gut, which can be fatal and are likelier in older people. Do not take it just before or after bypass surgery.
uses: Relieves arthritis, gout, tendon pain, period pain and other aches.
dosage: On prescription, adults with arthritis take 250 to 500 mg twice a day. A gout attack takes 750 mg, then 250 mg every 8 hours until it passes. Tablets bought over the counter have a lower limit, so follow their pack.
doseFacts:
  - { label: Prescription dose, value: 250–500 mg }
  - { label: How often, value: Twice a day }
interactions: Bleeding is more likely with anticoagulants, steroids, SSRIs or a second anti-inflammatory. It can weaken blood pressure tablets and low-dose aspirin, and raises lithium, methotrexate and digoxin.
warnings: Get emergency help for blood in vomit, black stools, chest pain or slurred speech. It can harm the kidneys, especially when you are dehydrated. Avoid it if aspirin or ibuprofen has made you wheeze or swell.
pregnancy: From 20 weeks it can damage the baby's kidneys, and from 30 weeks its heart. Use paracetamol unless a doctor says otherwise.
breastfeeding: A small amount enters milk and it is slow to clear, so ibuprofen is preferred with a young baby.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Regular drinking makes a stomach bleed more likely.
cautionWith: [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma]
