name: Betamethasone injection
ingredients: [betamethasone]
route: injection
class: Corticosteroid
category: hormones
otherNames: [betamethasone sodium phosphate, betamethasone acetate]
brands: [Celestone Soluspan, Celestone, Betnesol]
setId: bf78d1be-42d7-4837-92a5-49113a79278f
uses: Damps down severe allergy or inflammation, and eases painful joints and tendons. Maternity units also give it to ready a baby's lungs for an early birth.
dosage: A clinician injects it into a muscle or joint, in an amount that depends on the condition. Joints take 0.5 to 2.0 mL. The label does not cover the course given before an early birth.
interactions: It raises blood sugar, so diabetes treatment may need adjusting. Water tablets add to potassium loss, anti-inflammatories to ulcer risk, and macrolide antibiotics to its level. Ask before any live vaccine.
warnings: It can hide or worsen infection. A joint that turns hot and swollen afterwards, a fever or a marked change in mood needs prompt care.
pregnancy: A short course before an early birth is standard care. Other use is weighed carefully, as steroids cause cleft palate in animals.
breastfeeding: It enters milk, and repeated doses could affect a baby's growth.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [diabetes, weak_immune_system, stomach_ulcer, high_blood_pressure, heart_failure]
