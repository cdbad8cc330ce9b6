name: Glyburide with metformin
ingredients: [glyburide, metformin]
route: oral
class: Combined diabetes tablet
category: diabetes
otherNames: []
brands: [Glucovance, Bi-Euglucon M]
setId: 4dcef36f-000e-43f5-8d67-0e2a079ab2c6
boxedWarning: Metformin can, rarely, cause fatal lactic acidosis. Treat muscle aches with drowsiness and difficult breathing as an emergency.
uses: Lowers blood sugar in adults with type 2 diabetes, by two routes.
dosage: Take it with meals, usually twice a day. People new to both start on 1.25/250 mg. A day's total must not pass 20 mg of glyburide and 2000 mg of metformin.
interactions: Bosentan must not be taken with it. Fluconazole, clarithromycin, quinolones and co-trimoxazole can cause severe lows. Ask about pausing it for iodine scan dye.
warnings: Lows can be deep and long, above all in older people, so eat regularly and carry glucose. Severe kidney disease or ketoacidosis rules it out, and G6PD deficiency risks anaemia.
pregnancy: Glyburide can give the newborn low blood sugar, so your team may change it.
breastfeeding: Watch the baby for jitteriness or sleepiness, which can mean low sugar.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol raises the risk of both lows and acidosis.
cautionWith: [kidney_disease, liver_disease, heart_failure, heart_disease]
