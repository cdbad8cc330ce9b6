name: Methimazole
ingredients: [methimazole]
route: oral
class: Antithyroid medicine
category: hormones
otherNames: [thiamazole]
brands: [Tapazole, Northyx, Tapazol, Thyrozol]
setId: f69edfa9-0efb-4fe8-aeab-50f7baeebb6a
uses: Slows an overactive thyroid, as in Graves' disease.
dosage: Adults start on 15 to 60 mg a day according to severity, which the label splits into three doses. Once levels settle, most need 5 to 15 mg a day.
doseFacts:
  - { label: Adult start, value: 15–60 mg a day }
  - { label: Long term, value: 5–15 mg a day }
interactions: It can change the effect of warfarin. As your thyroid slows, doses of beta blockers, digoxin and theophylline may need to come down.
warnings: 'It can suddenly wipe out white blood cells: with a fever, sore throat or mouth ulcers, get a blood count that day, before your next dose. Yellow skin, a rash or blood in the urine also needs prompt care.'
pregnancy: It can cause birth defects in the first three months. Ring your specialist as soon as you are pregnant, since an untreated thyroid is harmful too.
breastfeeding: It enters milk, but studies found no ill effects in breastfed babies.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [liver_disease]
