name: Fenoprofen
ingredients: [fenoprofen]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Nalfon, Fenopron, Fenortho]
setId: 1d438989-6431-4c62-8f24-444475d423a3
boxedWarning: Heart attacks, strokes and bleeding or holes in the stomach or bowel can happen at any point in treatment and may be fatal. It is ruled out just before or after a heart bypass.
uses: Eases mild to moderate pain and the stiffness and swelling of arthritis in adults.
dosage: For pain, take 200 mg every 4 to 6 hours when needed. For arthritis the dose is 400 to 600 mg three or four times a day, never above 3,200 mg in a day. It can go with a meal or milk.
doseFacts:
  - { label: For pain, value: 200 mg }
  - { label: For arthritis, value: 400–600 mg }
  - { label: Daily limit, value: '3,200 mg' }
interactions: Bleeding is more likely with anticoagulants, aspirin or SSRIs. It works against blood pressure and water tablets, and raises lithium, digoxin and methotrexate.
warnings: Seek urgent help for vomit that looks like coffee grounds, tarry stools, chest pain or a peeling rash. It can worsen kidney disease and heart failure, and trigger asthma in people sensitive to aspirin.
pregnancy: Avoid it in the second half of pregnancy, when it can damage the baby's kidneys and circulation.
breastfeeding: There is little information, so a better-known painkiller is preferable.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Alcohol makes stomach ulcers and bleeding more likely.
cautionWith: [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma]
