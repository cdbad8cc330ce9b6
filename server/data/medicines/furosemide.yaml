name: Furosemide
ingredients: [furosemide]
route: oral
class: Loop diuretic (water tablet)
category: heart
otherNames: [frusemide]
brands: [Lasix, Frusol, Uremide, Frusenex, Seguril, Urex]
setId: 01a5f094-b473-4e46-9e61-69d5ec6dd766
boxedWarning: Too much can drain the body of water and salts to a dangerous degree, so the dose has to be tailored and supervised.
uses: Clears fluid that builds up in heart failure, liver disease or kidney disease. It can also lower blood pressure.
dosage: For fluid build-up, adults usually start with 20 to 80 mg, then take the dose that works once or twice a day. Morning and early afternoon doses spare you trips to the toilet at night. Children are dosed by weight.
doseFacts:
  - { label: Adult start, value: 20–80 mg }
  - { label: Times a day, value: One or two }
interactions: It can make lithium toxic, and low potassium makes digoxin riskier. Gentamicin and cisplatin add to hearing and kidney damage. Anti-inflammatories weaken it, and ACE inhibitors can drop blood pressure sharply with it.
warnings: Call your doctor about marked thirst, cramps, faintness, confusion, very little urine or ringing ears, or if you have vomiting or diarrhoea. It can bring on gout and raise blood sugar, and is not for people whose kidneys make no urine.
pregnancy: It is used only when clearly needed, with checks on the baby's growth.
breastfeeding: It enters milk and may reduce your supply.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol makes dizziness on standing worse.
cautionWith: [kidney_disease, liver_disease]
