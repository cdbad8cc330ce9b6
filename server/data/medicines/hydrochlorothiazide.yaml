name: Hydrochlorothiazide
ingredients: [hydrochlorothiazide]
route: oral
class: Thiazide diuretic (water tablet)
category: heart
otherNames: [HCTZ, HCT]
brands: [Microzide, HydroDiuril, Esidrix, Oretic, HydroSaluric, Inzirqo, Aquazide, Dithiazide]
setId: e2270db4-2930-4ec5-ac96-2b4542aed367
uses: Lowers blood pressure and reduces swelling from heart, liver or kidney disease.
dosage: For blood pressure, the label starts adults on 25 mg once a day, rising to 50 mg if needed; many are prescribed less. Swelling is treated with 25 to 100 mg a day. Morning is the best time.
doseFacts:
  - { label: Blood pressure, value: 25–50 mg a day }
  - { label: Swelling, value: 25–100 mg a day }
interactions: It can make lithium toxic, and by lowering potassium makes digoxin and dofetilide more dangerous. Anti-inflammatories weaken it, and diabetes doses may need adjusting.
warnings: Cramps, weakness or confusion can mean low salts. Sudden eye pain or blurred sight is an emergency. It can trigger gout and slightly raises skin cancer risk, so cover up in the sun. The label rules it out if you have a sulfa allergy or pass no urine.
pregnancy: It is not a routine choice, as it can cause jaundice or low platelets in the newborn.
breastfeeding: It enters milk, and larger doses can reduce supply. The label advises against it while nursing, so ask your prescriber.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: You may feel faint on standing after a drink.
cautionWith: [kidney_disease, liver_disease, diabetes]
