name: Calcium
ingredients: [calcium]
route: oral
class: Mineral supplement
category: supplements
otherNames: [calcium supplement, calcium citrate, calcium lactate]
brands: [Citracal]
setId: null
isOverTheCounter: true
uses: Tops up calcium for the bones when the diet does not provide enough.
dosage: How much you need depends on your age and diet, so follow the pack or your prescriber. It is absorbed better in smaller amounts spread through the day.
interactions: It blocks levothyroxine, iron, bisphosphonates, dolutegravir and tetracycline or quinolone antibiotics, so take them hours apart. Thiazide water tablets can push blood calcium too high.
warnings: It may cause constipation and wind. Marked thirst, vomiting or confusion can mean too much calcium and needs prompt care. Ask first if you have had kidney stones.
pregnancy: Often recommended where diets are low in calcium. Take it at a different time from iron.
breastfeeding: Ordinary supplement amounts suit breastfeeding.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
