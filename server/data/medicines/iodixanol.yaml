name: Iodixanol
ingredients: [iodixanol]
route: injection
class: Iodine contrast dye
category: heart
otherNames: [contrast dye, iodinated contrast]
brands: [Visipaque]
setId: 0fe89ea2-04f7-46c5-9c35-220d8c144a95
boxedWarning: The US product must never be injected around the spinal cord, where it can cause seizures, paralysis, coma or death.
uses: Makes blood vessels and organs show up on CT scans and angiograms.
dosage: The imaging team injects an amount suited to your size and the scan. Drink well before and afterwards unless you have been told to limit fluids.
interactions: Metformin may need pausing around the scan, so ask the team. Beta blockers make allergic reactions harder to treat, and the dye interferes with radioactive iodine for weeks.
warnings: It can cause severe allergy or kidney injury; mention any earlier reaction to dye. Tell staff at once about itching or tight breathing, and see a doctor about a later rash. Children under four may need a thyroid check.
pregnancy: Human data are limited. Tell the team you are pregnant before any scan.
breastfeeding: Very little dye of this kind reaches a baby through milk, and feeding can usually continue.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [kidney_disease, diabetes, heart_failure, thyroid_disease, sickle_cell_disease, asthma]
