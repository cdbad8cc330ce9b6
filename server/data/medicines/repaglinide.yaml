name: Repaglinide
ingredients: [repaglinide]
route: oral
class: Mealtime diabetes tablet
category: diabetes
otherNames: []
brands: [Prandin, NovoNorm, Enyglid]
setId: 3b150917-e2fd-4366-af83-ebc1d7297ca9
uses: Lowers the rise in blood sugar after meals in adults with type 2 diabetes.
dosage: The dose is 0.5 mg to 4 mg, taken in the 30 minutes before each meal, up to 16 mg a day. No meal means no dose.
doseFacts:
  - { label: Before a meal, value: 0.5–4 mg }
  - { label: Daily limit, value: 16 mg }
interactions: 'Gemfibrozil must not be taken with it, and clopidogrel is best avoided: both multiply its level. It is not meant to be combined with isophane (NPH) insulin.'
warnings: Blood sugar can drop suddenly. Treat shaking, sweating or hunger with sugar straight away; confusion, a seizure or passing out is an emergency.
pregnancy: It has hardly been studied, and insulin is usually chosen instead.
breastfeeding: It could lower a baby's blood sugar, so another treatment is preferred.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease]
