name: Vitamin C
ingredients: [ascorbic acid]
route: oral
class: Vitamin supplement
category: supplements
otherNames: [ascorbic acid, sodium ascorbate, vit C]
brands: [Redoxon, Ascor, Limcee, Celin, Cebion]
setId: null
isOverTheCounter: true
uses: Prevents and treats a shortage of vitamin C, including scurvy.
dosage: Follow the pack or your prescriber. Most people get enough from fruit and vegetables, and the body passes out any excess.
interactions: It increases the iron and aluminium you absorb. Large amounts can throw off some glucose sensors and urine tests.
warnings: High doses can cause diarrhoea and kidney stones. Ask first if you have iron overload or G6PD deficiency.
pregnancy: The amounts in food and pregnancy vitamins are fine; very large doses are not needed.
breastfeeding: It is a normal part of breast milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
