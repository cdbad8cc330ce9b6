name: Pravastatin
ingredients: [pravastatin]
route: oral
class: Statin for cholesterol
category: heart
otherNames: [pravastatin sodium]
brands: [Pravachol, Lipostat]
setId: 6ca01de3-a0f9-4cfb-b36a-723c7c42e2a4
uses: Reduces cholesterol and protects against heart attack and, in people with heart disease, stroke.
dosage: Adults take 40 to 80 mg once a day at any time; with severe kidney disease the start is 10 mg. For inherited high cholesterol, children aged 8 to 13 take 20 mg and older teenagers start on 40 mg.
doseFacts:
  - { label: 'Adults, once a day', value: 40–80 mg }
  - { label: Age 8 to 13, value: 20 mg }
interactions: Avoid gemfibrozil; ciclosporin, clarithromycin and erythromycin mean a lower dose. Colchicine, niacin and other fibrates can add to muscle damage. Take it at least an hour before or four hours after colestyramine.
warnings: Muscle pain or weakness without a reason should be checked soon, and at once if you have fever or brown urine. It is ruled out in liver failure and advanced cirrhosis.
pregnancy: Treatment is usually interrupted for the pregnancy, because the baby needs cholesterol. Speak to your prescriber when you find out.
breastfeeding: It has been measured in human milk, and the label advises against breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease, kidney_disease]
