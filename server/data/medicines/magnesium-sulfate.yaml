name: Magnesium sulfate injection
ingredients: [magnesium sulfate]
route: injection
class: Seizure prevention in pre-eclampsia
category: womens_health
otherNames: [magnesium sulphate, MgSO4]
brands: []
setId: 5176ed24-015e-43fe-9eb4-85098debf5f1
uses: Prevents and stops seizures in severe pre-eclampsia and eclampsia. It also corrects very low magnesium.
dosage: Hospital staff give a first dose into a vein, then a steady drip or regular injections. They check your reflexes, breathing and urine throughout, and give less if your kidneys are weak.
interactions: Opioids and sedatives add to drowsiness, and it prolongs the muscle relaxants used in surgery. Nifedipine can lower blood pressure further with it, and digoxin needs special care.
warnings: Feeling hot and flushed is common. Tell staff at once if you feel very weak, see double or find it hard to breathe, as these can mean the level is too high. It is unsafe with heart block, damaged heart muscle or myasthenia gravis.
pregnancy: It is the standard, life-saving treatment for eclampsia. Given continuously for more than five to seven days, it can weaken the baby's bones.
breastfeeding: Milk levels rise only briefly, and mothers are usually helped to feed as normal, although US labels advise care.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [kidney_disease, heart_disease]
