name: Ketoprofen
ingredients: [ketoprofen]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Oruvail, Orudis, Actron, Ketocid, Profenid, Kiprofen]
setId: 198a4140-f4c0-4478-9157-ee1d68d0bb96
boxedWarning: It makes heart attack and stroke more likely, and can cause sudden, sometimes fatal bleeding in the stomach or bowel. People having a heart bypass must not take it.
uses: Reduces the pain and swelling of rheumatoid arthritis and osteoarthritis.
dosage: The slow-release capsule is taken as 200 mg once a day, which is also its limit. Older people and those with kidney or liver problems need less. It is too slow for sudden pain.
doseFacts:
  - { label: Slow-release dose, value: 200 mg }
  - { label: How often, value: Once a day }
interactions: Do not combine it with aspirin or probenecid unless told to. It increases bleeding with warfarin, raises lithium and methotrexate, and strains the kidneys with water tablets or ACE inhibitors.
warnings: Tarry stools, vomiting blood, chest pain or a blistering rash is an emergency. It can raise blood pressure and cause fluid retention, and is unsafe if aspirin gives you asthma or hives.
pregnancy: It can harm the baby's kidneys and heart from about 20 weeks, so ask for something else.
breastfeeding: Information is sparse, and other painkillers are preferred.
pregnancyRisk: avoid
breastfeedingRisk: unknown
alcohol: Regular drinking increases the risk of an ulcer.
cautionWith:
  [stomach_ulcer, kidney_disease, heart_failure, heart_disease, high_blood_pressure, stroke, asthma, liver_disease]
