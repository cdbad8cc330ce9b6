name: Ibuprofen
ingredients: [ibuprofen]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands:
  - Advil
  - Motrin
  - Nurofen
  - Brufen
  - Calprofen
  - Cuprofen
  - Nuprin
  - Motrin IB
  - Advil Liqui-Gels
  - Nurofen Express
  - Actron
  - Ibugesic
  - Alivium
  - Ibupirac
  - Fenbid
  - Addaprin
  - Wal-Profen
  - Proprinal
setId: 00653b7c-7099-487e-9a01-e89781c21323
isOverTheCounter: true
uses: Eases headache, toothache, period pain and sore muscles or joints, and brings down a fever.
dosage: From age 12, take one 200 mg tablet every 4 to 6 hours, or two if one is not enough. Have no more than 6 of these tablets in 24 hours unless a doctor has prescribed more. Ask a doctor or pharmacist about doses for younger children.
doseFacts:
  - { label: Age 12 and over, value: 200 mg }
  - { label: Every, value: 4–6 h }
  - { label: Daily limit, value: 6 × 200 mg }
interactions: Blood thinners, steroids, SSRI antidepressants and other anti-inflammatories make stomach bleeding more likely. It can blunt blood pressure medicines and the heart protection of aspirin, and lets lithium and methotrexate build up.
warnings: It can make the stomach bleed, strain the kidneys and raise the chance of a heart attack or stroke, more so with long use. Get help at once for black stools, vomiting blood, chest pain, wheezing, a swollen face or blistering skin. Do not take it if aspirin has given you an allergic reaction, or around heart surgery.
pregnancy: Avoid it from 20 weeks unless a doctor tells you otherwise, as it can harm the baby's kidneys and heart. Ask before taking it earlier; paracetamol is the usual choice.
breastfeeding: Very little reaches the milk, and it is a usual choice for pain after birth. The label advises asking a health professional first.
pregnancyRisk: avoid
breastfeedingRisk: low
alcohol: Three or more drinks a day make stomach bleeding more likely.
cautionWith:
  [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma, liver_disease]
