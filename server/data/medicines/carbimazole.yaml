name: Carbimazole
ingredients: [carbimazole]
route: oral
class: Antithyroid medicine
category: hormones
otherNames: []
brands: [Neo-Mercazole]
setId: null
uses: Slows an overactive thyroid. The body converts it to methimazole.
dosage: The prescriber sets the dose from your thyroid blood tests and usually lowers it as they settle.
interactions: The effect of warfarin can shift, and digoxin, beta blockers and theophylline may need adjusting as the thyroid slows.
warnings: 'It can suddenly wipe out infection-fighting blood cells: a sore throat, mouth ulcers or fever needs a blood test that day, before another dose. Yellow skin or severe belly pain is also urgent.'
pregnancy: It can cause birth defects, mainly in the first three months. Contact your specialist straight away, because an untreated thyroid is also harmful.
breastfeeding: Some enters milk. Low doses are often accepted, with checks on the baby.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [liver_disease]
