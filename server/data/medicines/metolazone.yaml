name: Metolazone
ingredients: [metolazone]
route: oral
class: Thiazide-like water tablet
category: heart
otherNames: []
brands: [Zaroxolyn, Xaqua, Metenix]
setId: efa8795e-2c89-4519-b49f-13146fb9ded1
uses: Clears fluid in heart failure or kidney disease, and lowers blood pressure.
dosage: For swelling the label gives 5 to 20 mg once a day, and for blood pressure 2.5 to 5 mg. Many people are told to take it only on certain days. Brands are absorbed differently, so do not swap them.
interactions: With furosemide it can drain a great deal of fluid and salt. It makes lithium build up, and the potassium it removes makes digoxin riskier.
warnings: Sodium and potassium can fall quickly, even after the first doses. Confusion, marked weakness, cramps or palpitations needs urgent care. It is not used when the kidneys make no urine or liver failure is clouding the mind.
pregnancy: It crosses the placenta and is not for the ordinary swelling of pregnancy.
breastfeeding: It appears in milk and may reduce your supply.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol makes dizziness on standing worse.
cautionWith: [liver_disease, diabetes, kidney_disease]
