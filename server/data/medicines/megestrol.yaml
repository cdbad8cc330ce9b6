name: Megestrol
ingredients: [megestrol]
route: oral
class: Progestogen appetite stimulant
category: hormones
otherNames: []
brands: [Megace, Megace ES]
setId: 2dc921d5-e423-4379-a345-151e87d13651
uses: Restores appetite and weight in people with AIDS. Tablets are also used against some breast and womb cancers.
dosage: Of the concentrated 125 mg/mL liquid, adults take 5 mL a day, well shaken. The 40 mg/mL liquid and the tablets have different doses, so check your own pack.
interactions: It must not be combined with dofetilide. It can strengthen warfarin and lowers indinavir levels.
warnings: A painful swollen leg or sudden breathlessness may be a clot, and is an emergency. It raises blood sugar. Long use can quieten the adrenal glands, so report dizziness, sickness or weakness, above all after it ends.
pregnancy: It must not be used, as it harmed unborn animals. A test is done before starting.
breastfeeding: It reaches milk, and breastfeeding is advised against.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [blood_clots, diabetes]
