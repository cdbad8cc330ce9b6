name: Insulin degludec
ingredients: [insulin degludec]
route: injection
class: Ultra-long-acting insulin
category: diabetes
otherNames: [degludec]
brands: [Tresiba]
setId: c1be283d-4b1d-4996-b2a7-4488dbff3037
uses: Provides steady background insulin for people with diabetes from age 1.
dosage: Inject it under the skin once a day; adults can vary the time, but children should keep to the same one. Your team sets the units and leaves 3 to 4 days between increases. Never draw it from the pen into a syringe or mix it with another insulin.
interactions: Sulfonylureas and other diabetes treatments add to the risk of lows, which beta blockers can mask. Steroids and water tablets may raise your needs. Pioglitazone can make you retain fluid.
warnings: Low blood sugar can be severe and slow to clear, so recheck after treating one. Confusion, a seizure or passing out needs an ambulance. It comes in two strengths; read the pen before each dose. A low must be treated before you inject, and pens are never shared.
pregnancy: A trial and published reports found no added risk to the baby. Expect frequent dose reviews.
breastfeeding: It has not been measured in milk, but a baby digests any insulin it swallows.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Drinking can move your sugar either way, so test more often.
cautionWith: [kidney_disease, liver_disease]
