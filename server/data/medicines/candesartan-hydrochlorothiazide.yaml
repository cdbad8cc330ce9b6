name: Candesartan with hydrochlorothiazide
ingredients: [candesartan, hydrochlorothiazide]
route: oral
class: Angiotensin blocker with diuretic
category: heart
otherNames: []
brands: [Atacand HCT, Atacand Plus]
setId: d91152c4-66ba-466f-b4f9-0da628d42b1d
boxedWarning: Candesartan endangers an unborn baby's life. Get your prescriber's advice as soon as a pregnancy is found.
uses: Brings down blood pressure with two medicines in one tablet.
dosage: The daily tablet is 16/12.5 mg, 32/12.5 mg or 32/25 mg, according to your response.
interactions: Lithium builds up, and potassium can rise with spironolactone or supplements. Avoid ACE inhibitors and aliskiren, and limit anti-inflammatories.
warnings: A sulfonamide allergy, or kidneys that make no urine, rules it out. Dehydration can cause fainting. A swollen throat or sudden eye pain is an emergency.
pregnancy: It can damage the baby's kidneys, lungs and skull.
breastfeeding: The diuretic enters milk, and the label advises against feeding on it. Ask for a better-studied medicine.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Salt substitutes add potassium, so ask first.
cautionWith: [kidney_disease, liver_disease, diabetes]
