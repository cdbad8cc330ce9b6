name: Magnesium hydroxide
ingredients: [magnesium hydroxide]
route: oral
class: Laxative and antacid
category: stomach
otherNames: [milk of magnesia]
brands: [Phillips' Milk of Magnesia, Pedia-Lax Chewable]
setId: null
isOverTheCounter: true
uses: Relieves occasional constipation and, in smaller amounts, heartburn.
dosage: Shake the bottle, measure the amount given on it for your age and purpose, and follow with a full glass of water. It usually works within hours. See a doctor if you need it for more than a week.
interactions: It blocks the absorption of many medicines, including tetracycline and quinolone antibiotics, levothyroxine, iron and dolutegravir. Ask a pharmacist how far apart to take them.
warnings: With kidney disease, magnesium can build up and cause weakness or a slow heart. Do not take it if you have belly pain with vomiting, and report any bleeding from the bottom.
pregnancy: Occasional use is generally accepted in pregnancy.
breastfeeding: Little is absorbed, so it is not expected to affect your baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
