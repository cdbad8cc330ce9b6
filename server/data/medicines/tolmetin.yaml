name: Tolmetin
ingredients: [tolmetin]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: [tolmetin sodium]
brands: [Tolectin]
setId: 0a97800f-706d-4787-98fe-08dadf9c4d5f
boxedWarning: It can lead to a heart attack or stroke, or to ulcers that bleed or perforate without warning, and these can be fatal. It is not to be used around coronary bypass surgery.
uses: Relieves flares and long-term symptoms of rheumatoid arthritis, osteoarthritis and childhood arthritis.
dosage: Adults start on 400 mg three times a day, including on waking and at bedtime, and never exceed 1800 mg a day. Children from age 2 start on 20 mg per kg a day in divided doses.
doseFacts:
  - { label: Adult starting dose, value: 400 mg }
  - { label: Doses a day, value: Three }
  - { label: Adult daily limit, value: 1800 mg }
interactions: Warfarin, aspirin, steroids and SSRIs raise the chance of bleeding. It can make lithium and methotrexate toxic, and undermines ACE inhibitors and water tablets.
warnings: Seek emergency help for chest pain, stroke signs, black stools or swelling of the face. It can raise blood pressure and harm the kidneys. A past allergic reaction to aspirin rules it out.
pregnancy: Avoid it from about 20 weeks, when it can affect the baby's kidneys and later the heart; ask your prescriber what to use.
breastfeeding: It passes into milk, and a better-studied painkiller is preferred.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Drinking adds to the risk of an ulcer bleeding.
cautionWith: [stomach_ulcer, kidney_disease, heart_disease, heart_failure, high_blood_pressure, asthma, stroke]
