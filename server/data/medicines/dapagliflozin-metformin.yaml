name: Dapagliflozin with metformin
ingredients: [dapagliflozin, metformin]
route: oral
class: Combined diabetes tablet
category: diabetes
otherNames: []
brands: [Xigduo XR, Xigduo]
setId: ac8a0f7b-9f69-4495-abbc-3a47cd75a859
boxedWarning: A rare build-up of lactic acid from metformin can be fatal. Unusual sleepiness, aching, belly pain or hard breathing needs emergency care.
uses: Improves blood sugar in type 2 diabetes in adults and older children.
dosage: Swallow the extended-release tablets whole, once a day with breakfast. The daily ceiling is 10 mg of dapagliflozin and 2,000 mg of metformin. Ordinary tablets, sold in some countries, are taken twice a day.
interactions: It may be paused for scans with iodine dye. Diuretics add to fluid loss, insulin and sulfonylureas to lows, and topiramate to acid in the blood.
warnings: Ketoacidosis can occur without high sugar, so get help for vomiting or fast breathing. Call for advice when you cannot eat or drink. Genital pain with fever is an emergency. It is not for severe kidney disease or anyone who already has acidosis.
pregnancy: It is not recommended in the middle and last months, because of the baby's kidneys.
breastfeeding: The label advises against it while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Binge drinking raises the risk of acidosis.
cautionWith: [kidney_disease, liver_disease, heart_failure]
