name: Calcium phosphate with vitamin D3
ingredients: [calcium phosphate, cholecalciferol]
route: oral
class: Bone health supplement
category: supplements
otherNames: [calcium with vitamin D, calcium phosphate with colecalciferol, calcium phosphate with cholecalciferol]
brands: [Calfovit D3, Posture-D]
setId: null
isOverTheCounter: true
uses: Supplies calcium together with the vitamin D needed to absorb it, for people short of either or at risk of weak bones.
dosage: Strengths vary widely between products. Take what the pack or prescription says, counting any other vitamins you use.
interactions: Keep it several hours from thyroid tablets, bisphosphonates, iron and certain antibiotics, which it binds. Digoxin and thiazide water tablets need extra care.
warnings: It is unsuitable if your blood calcium or phosphate is high. See a doctor for lasting nausea, great thirst or pain that could be a kidney stone.
pregnancy: Suitable in everyday amounts; check that you are not doubling up with a pregnancy multivitamin.
breastfeeding: Both nutrients are natural parts of milk, and usual doses are fine.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
