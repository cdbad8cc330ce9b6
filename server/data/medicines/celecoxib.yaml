name: Celecoxib
ingredients: [celecoxib]
route: oral
class: COX-2 anti-inflammatory
category: pain
otherNames: []
brands: [Celebrex, Elyxyb, Celebra]
setId: 3a1eadd5-c0a7-473e-bde0-6b9450d11c95
boxedWarning: It raises the risk of heart attack, stroke and stomach bleeding, any of which can be fatal and come without warning. It must not be used around heart bypass surgery.
uses: Eases arthritis, ankylosing spondylitis, short-term pain and period pain.
dosage: Osteoarthritis takes 200 mg a day, and rheumatoid arthritis 100 to 200 mg twice a day. For sudden or period pain, start with 400 mg, add 200 mg that day if needed, then take 200 mg twice a day. Elyxyb, a liquid for migraine, has a much lower limit.
doseFacts:
  - { label: 'Osteoarthritis, daily', value: 200 mg }
interactions: Blood thinners, aspirin, steroids and SSRIs add to bleeding. It can weaken blood pressure medicines and harm the kidneys with them. Lithium and methotrexate can build up, and fluconazole raises its level.
warnings: Chest pain, one-sided weakness, black stools or a blistering rash is an emergency. Avoid it if you are allergic to sulfa medicines, aspirin or other anti-inflammatories.
pregnancy: From about 20 weeks it can harm the baby's kidneys, and from 30 weeks the heart's circulation.
breastfeeding: Levels in milk are low, and the few babies studied were unaffected.
pregnancyRisk: avoid
breastfeedingRisk: low
alcohol: Drinking increases the chance of a stomach bleed.
cautionWith:
  [stomach_ulcer, heart_disease, heart_failure, stroke, kidney_disease, liver_disease, asthma, high_blood_pressure]
