name: Benazepril
ingredients: [benazepril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Lotensin]
setId: e0ddcfbc-c9d8-45b1-9c11-0d1eff8c1e9e
boxedWarning: Taken in pregnancy, it can injure or kill the baby. Contact your prescriber as soon as you find you are pregnant.
uses: Lowers high blood pressure, which cuts the risk of stroke and heart attack.
dosage: Adults start on 10 mg once a day, or 5 mg with a water tablet or poor kidneys, and usually settle at 20 to 40 mg a day. Children from age 6 start at 0.2 mg per kg.
doseFacts:
  - { label: Usual adult start, value: 10 mg }
  - { label: Usual daily total, value: 20–40 mg }
interactions: It must be kept 36 hours apart from sacubitril with valsartan, and not combined with aliskiren in diabetes. Potassium and spironolactone can push potassium too high, anti-inflammatories and sartans strain the kidneys, and lithium can build up.
warnings: Swelling of the lips, tongue or throat is an emergency, and anyone who has had such swelling (angioedema) before must not take it. A dry cough and dizziness are common. Kidney function and potassium need periodic tests.
pregnancy: It damages the baby's kidneys in the middle and last months, so another medicine is needed quickly.
breastfeeding: Only a minute fraction of the dose reaches a breastfed baby.
pregnancyRisk: avoid
breastfeedingRisk: low
food: Avoid salt substitutes made with potassium.
cautionWith: [kidney_disease]
