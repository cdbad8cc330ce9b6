name: Propranolol
ingredients: [propranolol]
route: oral
class: Beta blocker
category: heart
otherNames: [propranolol hydrochloride]
brands: [Inderal, Inderal LA, InnoPran XL, Bedranol, Hemangeol, Ciplar, Deralin, Inderalici]
setId: b94dcec7-7633-4a33-9cea-48161adeaf93
uses: Treats high blood pressure, angina, fast heart rhythms and tremor, and prevents migraine. It is also often prescribed for the physical signs of anxiety.
dosage: For blood pressure or tremor, adults start on 40 mg twice a day; blood pressure usually needs 120 to 240 mg a day in the end. Migraine prevention starts at 80 mg a day in divided doses. Slow-release capsules are taken once a day, and Hemangeol, a liquid for babies' birthmarks, has its own far smaller dose by weight.
doseFacts:
  - { label: Adult BP starting dose, value: 40 mg }
  - { label: Ordinary tablets, value: Twice a day }
interactions: Verapamil, diltiazem, digoxin and amiodarone can slow the heart too far with it. It blocks asthma relievers, masks low blood sugar from insulin, and raises levels of rizatriptan, theophylline and thioridazine.
warnings: It can trigger a severe asthma attack and must not be used with asthma, a very slow pulse or heart block. Stopping abruptly can cause angina or a heart attack. An overdose is very dangerous, so call an ambulance even if the person seems well.
pregnancy: It may slow the baby's growth, and use near the birth can lower the newborn's pulse and blood sugar. Your team may arrange extra checks.
breastfeeding: Only small amounts reach the milk, and it is among the preferred beta blockers, although the label advises caution.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Alcohol can raise its level and add to dizziness.
cautionWith: [asthma, copd, heart_failure, diabetes]
