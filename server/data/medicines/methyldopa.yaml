name: Methyldopa
ingredients: [methyldopa]
route: oral
class: Centrally acting pressure medicine
category: heart
otherNames: [alpha-methyldopa]
brands: [Aldomet, Dopamet, Hydopa, Alphadopa]
setId: 9e22e1d8-04ec-4b67-92ea-b09c706f2703
uses: Lowers high blood pressure, today mostly in pregnancy.
dosage: Adults start on 250 mg two or three times a day, with changes at least 2 days apart. The usual total is 500 mg to 2 g a day, and the limit is 3 g.
doseFacts:
  - { label: Start, value: 250 mg }
  - { label: Times a day, value: Two or three }
  - { label: Daily limit, value: 3 g }
interactions: It must not be taken with an MAOI. Iron tablets cut its absorption, so ask how to fit them in. It can make lithium toxic.
warnings: Drowsiness is common at first, and it can lower mood. Report fever, yellow skin, dark urine or unusual paleness, as it can rarely damage the liver or red blood cells. It must not be taken with active liver disease, or if it has upset your liver before.
pregnancy: It has been used in pregnancy for decades without a sign of harm to babies.
breastfeeding: Little reaches milk, but it is often changed after the birth because it can add to depression.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol worsens the sleepiness and dizziness.
cautionWith: [liver_disease, depression_or_anxiety]
