name: Iohexol
ingredients: [iohexol]
route: injection
class: Iodine contrast dye
category: heart
otherNames: [CT contrast, X-ray dye]
brands: [Omnipaque, Oraltag]
setId: 164b27b9-97ae-4279-896f-1c4afa583dd1
boxedWarning: Only certain strengths may be injected around the spinal cord. The wrong one can cause seizures, bleeding in the brain, paralysis or death.
uses: Outlines blood vessels, the spine, the gut and other parts of the body on X-rays and CT scans.
dosage: Radiology staff choose the strength, amount and route for your test. You will be asked to keep well hydrated before and after.
interactions: Tell the team if you take metformin, which can build up if the dye affects your kidneys. Thyroid scans and radioactive iodine treatment may have to wait several weeks.
warnings: A brief warm flush is normal, but hives, swelling or breathlessness needs immediate help. It can injure weak kidneys and upset the thyroid, particularly in very young children.
pregnancy: A little crosses the placenta, and animal studies showed no harm. Dye tests of the womb itself must not be done in pregnancy.
breastfeeding: A baby would swallow less than one percent of your dose and absorb little of that.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [kidney_disease, diabetes, heart_failure, thyroid_disease, sickle_cell_disease, asthma]
