name: Digoxin
ingredients: [digoxin]
route: oral
class: Cardiac glycoside
category: heart
otherNames: [digitalis]
brands: [Lanoxin, Digitek, Digox, Lanoxicaps, Sigmaxin]
setId: 42d079a7-def1-4220-b71f-db2651966ffe
uses: Slows the heart in atrial fibrillation and helps it pump in heart failure.
dosage: Adults take it once a day, in a dose worked out from weight, age and kidney function. The gap between enough and too much is narrow, so blood levels are checked. Never double up after a missed dose.
interactions: Amiodarone, dronedarone, verapamil, clarithromycin and itraconazole raise its level. Water tablets that lower potassium make toxicity likelier, and beta blockers slow the pulse further.
warnings: Nausea, loss of appetite, confusion, blurred or yellow vision, or a very slow or uneven pulse can mean poisoning. Get same-day care. It can be dangerous with Wolff-Parkinson-White syndrome or heart block, and fainting is an emergency.
pregnancy: Decades of use have shown no link to birth defects. The dose may need adjusting.
breastfeeding: The amount in milk is too small to be likely to affect a baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, thyroid_disease]
