name: Triamterene
ingredients: [triamterene]
route: oral
class: Potassium-sparing water tablet
category: heart
otherNames: []
brands: [Dyrenium, Dytac]
setId: fea50328-b3d5-4300-8c67-82cda0a975b7
boxedWarning: Potassium can rise to a fatal level, most easily in older people and those with kidney disease or diabetes. It must be tested often.
uses: Removes excess fluid in heart failure, cirrhosis or kidney disease without wasting potassium.
dosage: Taken alone, it starts at 100 mg twice a day after meals, with a limit of 300 mg a day. Less is used beside another water tablet.
doseFacts:
  - { label: Starting dose, value: 100 mg }
  - { label: Taken, value: Twice a day }
  - { label: Daily limit, value: 300 mg }
interactions: Do not combine it with potassium, spironolactone or amiloride. ACE inhibitors raise potassium further, and indomethacin has caused kidney failure with it.
warnings: Weakness, tingling or a slow pulse needs urgent care. It can cause kidney stones and, rarely, blood or liver problems. High potassium, or severe kidney or liver disease, rules it out.
pregnancy: It crosses the placenta in animals and works against folate, so it is seldom chosen.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Avoid potassium-based salt substitutes.
cautionWith: [kidney_disease, diabetes, liver_disease]
