name: Hydrocortisone
ingredients: [hydrocortisone]
route: oral
class: Corticosteroid
category: hormones
otherNames: [cortisol]
brands: [Cortef, Plenadren, Alkindi, Efmody, Hydrocortone, Solu-Cortef, Hysone, Hisone, Khindivi]
setId: 5b707a9f-32b6-42f3-beb6-111df98dfde5
uses: Replaces cortisol when the adrenal glands make too little, and damps down inflammation in many conditions.
dosage: The label's starting doses run from 20 to 240 mg a day depending on the illness, and replacement often needs less. If it replaces your own cortisol, ask for a sick-day plan, because fever, injury and surgery call for extra. An emergency injection follows that plan, not these figures.
interactions: Rifampicin, phenytoin and phenobarbital weaken it, and ketoconazole strengthens it. Anti-inflammatories add to ulcer risk, and warfarin or diabetes doses may shift. High doses rule out live vaccines.
warnings: Never stop suddenly, and carry a steroid card. Vomiting with severe weakness may be an adrenal crisis and needs an ambulance. Higher doses can hide infection, raise sugar and blood pressure, thin the bones and alter mood. The label rules it out with a fungal infection inside the body, so tell your doctor about one.
pregnancy: Replacement doses must continue throughout pregnancy. After large doses the newborn's own adrenal glands need checking.
breastfeeding: Cortisol is a natural part of milk, and replacement doses are not expected to affect a baby. The label is more guarded, so ask about anything higher.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [diabetes, high_blood_pressure, stomach_ulcer, weak_immune_system, heart_failure]
