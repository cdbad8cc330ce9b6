name: Metoprolol
ingredients: [metoprolol]
route: oral
class: Beta blocker
category: heart
otherNames: [metoprolol tartrate, metoprolol succinate]
brands: [Lopressor, Toprol-XL, Betaloc, Kapspargo Sprinkle, Lopresor, Metolar, Seloken, Minax, Selozok, Starpress]
setId: 59ed27b8-32b5-60c0-e063-6394a90a8a23
uses: Treats high blood pressure and angina and protects the heart after a heart attack. The slow-release form also treats heart failure.
dosage: For blood pressure or angina, the label starts ordinary (tartrate) tablets at 100 mg a day, often in two doses with meals. Many people are prescribed less, and heart failure starts far lower. Slow-release (succinate) tablets are taken once a day and are not swapped without advice.
doseFacts:
  - { label: Blood pressure start, value: 100 mg a day }
  - { label: When, value: With meals }
interactions: Verapamil, diltiazem, digoxin and clonidine can slow the heart too far with it. Fluoxetine, paroxetine, quinidine and propafenone raise its level.
warnings: Do not stop it suddenly, which can bring on angina or a heart attack. Report fainting, a very slow pulse, wheezing or growing breathlessness. It can hide the signs of low blood sugar, and is unsafe with a very slow pulse, serious heart block, low blood pressure or uncontrolled heart failure.
pregnancy: Studies have not linked it with birth defects, but the baby's growth, pulse and blood sugar may need checking.
breastfeeding: The amount a baby receives in milk is small.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Alcohol can add to dizziness.
cautionWith: [asthma, copd, diabetes]
