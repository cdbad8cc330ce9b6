name: Rosuvastatin
ingredients: [rosuvastatin]
route: oral
class: Statin for cholesterol
category: heart
otherNames: [rosuvastatin calcium]
brands: [Crestor, Ezallor, Rosuvas, Rozavel, Novastat]
setId: 3ffe0294-3997-2755-e054-00144ff8d46c
uses: Brings down LDL cholesterol and triglycerides, slows the furring of arteries and lowers the risk of heart attack and stroke.
dosage: Adults take 5 to 40 mg once a day, at any time, with or without food. People of Asian ancestry start on 5 mg, and those with severe kidney disease stay at or below 10 mg. If you miss a dose, just take the next one as usual.
doseFacts:
  - { label: 'Adults, once a day', value: 5–40 mg }
  - { label: Daily limit, value: 40 mg }
interactions: Ciclosporin, gemfibrozil and several HIV, hepatitis C and cancer medicines raise its level, so the dose is capped. Fibrates and colchicine add to the risk of muscle damage, and warfarin needs extra INR checks. Take it at least two hours before an aluminium and magnesium antacid.
warnings: Aching, tender or weak muscles need a prompt check, above all with fever or dark urine; the top dose, older age and kidney disease make this likelier. Report yellowing eyes or pain under the right ribs; liver failure or advanced cirrhosis rules it out. Blood sugar may rise a little.
pregnancy: Statins are usually set aside until after the birth, so contact your prescriber once you know you are pregnant. Decades of reports show no rise in major birth defects.
breastfeeding: It passes into milk and could affect the baby's cholesterol, so breastfeeding is not recommended.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Regular heavy drinking adds to the chance of liver trouble.
cautionWith: [liver_disease, kidney_disease]
