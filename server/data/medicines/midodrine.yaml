name: Midodrine
ingredients: [midodrine]
route: oral
class: Blood pressure raiser
category: heart
otherNames: []
brands: [ProAmatine, Orvaten, Bramox]
setId: 4c3517f3-1c68-4ade-b5f1-c488a3a335c1
boxedWarning: It can push blood pressure very high while you lie down, so it is only for people whose lives are badly limited despite other care.
uses: Reduces dizziness and fainting caused by blood pressure that drops on standing.
dosage: The label's dose is 10 mg three times during the day, about 4 hours apart; many people start lower. Take none after the evening meal or within 4 hours of bed.
interactions: Decongestants, ergot medicines, MAO inhibitors and fludrocortisone raise pressure further. Digoxin and beta blockers add to a slow pulse.
warnings: Check your pressure lying down as well as sitting. A pounding head, blurred sight or trouble passing urine needs advice before the next dose. Severe heart disease, acute kidney disease, a bladder that will not empty, an overactive thyroid or the adrenal tumour phaeochromocytoma rules it out.
pregnancy: It has not been properly studied in pregnant women.
breastfeeding: Whether it enters milk is unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, high_blood_pressure, kidney_disease, thyroid_disease]
