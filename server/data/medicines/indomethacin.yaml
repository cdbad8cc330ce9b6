name: Indomethacin
ingredients: [indomethacin]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: [indometacin]
brands: [Indocin, Indocid, Tivorbex, Indocin SR, Indocap, Arthrexin]
setId: 009097a5-2c1e-4f5d-8054-896cf896cb3d
boxedWarning: It can cause fatal heart attacks, strokes, and bleeding or perforation of the gut, with older people most at risk of bleeding. It is not to be used for pain around bypass surgery.
uses: Treats gout attacks, painful shoulders, and moderate to severe arthritis, including of the spine.
dosage: For arthritis, adults start on 25 mg two or three times a day. A gout attack is treated with 50 mg three times a day until the pain is bearable. Take it with food, and never more than 200 mg in a day; slow-release capsules and Tivorbex are dosed differently.
doseFacts:
  - { label: Arthritis start, value: 25 mg a dose }
  - { label: Gout attack, value: 50 mg a dose }
interactions: Avoid triamterene and other anti-inflammatories. Blood thinners and SSRIs add to bleeding, lithium, digoxin and methotrexate build up, and blood pressure medicines work less well.
warnings: Get emergency help for black stools, chest pain or one-sided weakness. Headache and dizziness are common, and it can worsen depression, epilepsy, Parkinson's disease and kidney disease. Do not take it if aspirin makes you wheeze.
pregnancy: After about 20 weeks it can harm the baby's kidneys and close a vital blood vessel early. Take it only if an obstetrician directs.
breastfeeding: Some may enter milk; ibuprofen is preferred, especially with a newborn.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Drinking adds to the irritation of the stomach.
cautionWith:
  [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma, epilepsy]
