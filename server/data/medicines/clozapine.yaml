name: Clozapine
ingredients: [clozapine]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Clozaril, Denzapine, Zaponex, FazaClo, Versacloz, Clopine, Leponex, Sizopin]
setId: 25c0c6d5-f7b0-48e4-e054-00144ff8d46c
boxedWarning: It can cause a severe fall in white blood cells, collapse from low blood pressure, seizures and inflammation of the heart. Antipsychotics also raise the death rate in older people with dementia.
uses: Treats schizophrenia that other medicines have not helped, and lowers the risk of suicide in it.
dosage: It starts at 12.5 mg once or twice a day and is built up over two weeks to 150 to 225 mg twice a day. If you miss even one day, call your team before taking any, because the full dose may no longer be safe.
interactions: Fluvoxamine and ciprofloxacin raise its level sharply, and so does giving up smoking. Carbamazepine lowers it and adds to the blood risk. Sedatives and constipating medicines add to its dangers.
warnings: Keep every blood test. Fever, sore throat, chest pain or breathlessness needs same-day care. So does bad constipation, which can block the bowel.
pregnancy: No link to birth defects is established, but the newborn may have stiffness or withdrawal. Do not stop without your psychiatrist.
breastfeeding: It enters milk, and sedation and dangerously low white cells have been reported in babies.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Big changes in how much caffeine you drink can shift its level.
alcohol: Alcohol adds to the sedation and risk of collapse.
cautionWith: [epilepsy, heart_disease, heart_failure, diabetes, liver_disease]
