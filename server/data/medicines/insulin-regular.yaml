name: Regular insulin
ingredients: ['insulin, regular, human']
route: injection
class: Short-acting human insulin
category: diabetes
otherNames: [soluble insulin, human insulin, neutral insulin, insulin regular]
brands: [Humulin R, Novolin R, Actrapid, Humulin S, Humulin R U-500, Insuman Rapid]
setId: b60e8dd0-1d48-4dc9-87fd-e14675255e8c
uses: Controls blood sugar around meals in diabetes. This summary comes from the label of the concentrated form, made for people who need very large doses.
dosage: It is usually injected under the skin about 30 minutes before a meal, in units set by your diabetes team. The concentrated form is far stronger than the ordinary one, so use only the pen or syringe supplied for yours.
interactions: Other diabetes medicines, ACE inhibitors and fluoxetine strengthen it, while steroids, thiazides and some antipsychotics weaken it. Beta blockers can hide a low.
warnings: Mixing up strengths or missing the meal can cause a life-threatening low. Read the label every time, keep sugar with you, and have someone call an ambulance if you become unresponsive. Do not inject during a low.
pregnancy: Decades of use have shown no link with birth defects.
breastfeeding: No problems have been reported in breastfed babies.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol makes blood sugar less predictable.
cautionWith: [kidney_disease, liver_disease]
