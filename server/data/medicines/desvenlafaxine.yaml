name: Desvenlafaxine
ingredients: [desvenlafaxine]
route: oral
class: SNRI antidepressant
category: mental_health
otherNames: [desvenlafaxine succinate]
brands: [Pristiq, Khedezla]
setId: aca478a7-eff6-4cd5-93a8-2dca69883a4b
boxedWarning: Young people may have more suicidal thoughts when starting an antidepressant, and need close watching. It is not approved for children.
uses: Treats major depression in adults.
dosage: Take 50 mg once a day, swallowed whole. Higher doses gave no extra benefit in trials. Severe kidney disease needs less.
doseFacts:
  - { label: Usual dose, value: 50 mg }
  - { label: How often, value: Once a day }
interactions: It must not be started within 14 days after an MAOI, nor an MAOI within 7 days after it. Tramadol, triptans and St John's wort risk serotonin syndrome; aspirin and blood thinners add to bleeding.
warnings: It can raise blood pressure. Fever with agitation and jerking muscles is an emergency. Stopping quickly causes dizziness and shock-like sensations, so taper with your prescriber.
pregnancy: Use in the last month increases bleeding after birth and may unsettle the newborn. Review it with your prescriber rather than stopping.
breastfeeding: Levels in milk are low, and small studies saw no problems in babies.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: It is best not to drink while taking it.
cautionWith: [high_blood_pressure, kidney_disease, epilepsy]
