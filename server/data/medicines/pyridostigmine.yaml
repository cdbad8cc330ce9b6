name: Pyridostigmine
ingredients: [pyridostigmine]
route: oral
class: Muscle strengthener for myasthenia
category: nerves
otherNames: []
brands: [Mestinon, Gravitor]
setId: a851795e-b7a8-40c3-9922-5e79d3eb4d92
uses: Improves muscle strength in myasthenia gravis.
dosage: Needs vary widely. The label's average is ten 60 mg tablets spread through the day, timed for when you most need strength. Follow your own schedule. The 180 mg slow-release tablets are taken far less often.
interactions: Atropine-like medicines can hide the signs of an overdose. Beta blockers slow the pulse further, and anaesthetists need to know that you take it.
warnings: Too much and too little both cause weakness, so do not add doses on your own. Trouble breathing or swallowing is an emergency. It is not for a blocked bowel or bladder, and can worsen asthma.
pregnancy: Decades of use have shown no link with birth defects.
breastfeeding: Very little reaches the baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [asthma, copd, kidney_disease, heart_disease]
