name: Pitavastatin
ingredients: [pitavastatin]
route: oral
class: Statin for cholesterol
category: heart
otherNames: [pitavastatin calcium]
brands: [Livalo, Zypitamag, Livazo]
setId: fac09182-dcf2-1770-e053-6394a90af50c
uses: Lowers LDL cholesterol in adults, and in children from eight who have inherited high cholesterol.
dosage: Take 2 to 4 mg at the same time each day, with or without food. With moderate or severe kidney disease, the start is 1 mg and the limit 2 mg.
doseFacts:
  - { label: Once a day, value: 2–4 mg }
  - { label: Daily limit, value: 4 mg }
interactions: Ciclosporin must not be taken with it, and gemfibrozil should be avoided. Erythromycin and rifampin mean a lower dose. Other fibrates, niacin and colchicine add to the risk of muscle injury.
warnings: Tell your doctor quickly about muscle pain, weakness or cola-coloured urine. It is not used in liver failure or advanced cirrhosis, and jaundice needs urgent attention.
pregnancy: It blocks cholesterol that the baby needs to develop, and is normally paused. Let your prescriber know once you are pregnant.
breastfeeding: Another statin is known to enter milk, so breastfeeding is not recommended on this one.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease, kidney_disease]
