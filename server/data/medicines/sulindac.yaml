name: Sulindac
ingredients: [sulindac]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Clinoril]
setId: 0feabf47-8d0d-48c0-b263-43db4969f39e
boxedWarning: The chance of a heart attack or stroke rises from the first weeks of use, and stomach or bowel bleeding can strike at any time; either may be fatal. Do not use it around heart bypass surgery.
uses: Treats pain and inflammation in arthritis, ankylosing spondylitis, a painful shoulder and gout.
dosage: For arthritis, adults start on 150 mg twice a day with food. Gout or shoulder pain needs 200 mg twice a day for about 7 to 14 days. The limit is 400 mg a day.
doseFacts:
  - { label: Twice a day, value: 150–200 mg }
  - { label: Daily limit, value: 400 mg }
interactions: It weakens ACE inhibitors, angiotensin blockers and water tablets and can injure the kidneys alongside them. Blood thinners, aspirin and SSRIs add to bleeding. Methotrexate and ciclosporin become more toxic.
warnings: Vomiting blood, black stools, chest pain or sudden weakness needs an ambulance. Report fever with rash, jaundice or severe belly pain. Avoid it if aspirin has ever triggered asthma or hives.
pregnancy: From around 20 weeks it can damage the baby's kidneys, and later the heart. Ask your prescriber for a safer painkiller.
breastfeeding: There are no measurements in human milk, so ibuprofen is generally preferred.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Alcohol irritates the stomach further.
cautionWith:
  [stomach_ulcer, kidney_disease, heart_disease, heart_failure, high_blood_pressure, asthma, stroke, liver_disease]
