name: Nicardipine
ingredients: [nicardipine]
route: oral
class: Calcium channel blocker
category: heart
otherNames: []
brands: [Cardene]
setId: 065efabf-8c7d-4dd5-aef2-700c2eca399d
uses: Prevents angina on effort and lowers blood pressure.
dosage: Capsules start at 20 mg three times a day. After at least 3 days the dose can rise, up to 40 mg each time.
doseFacts:
  - { label: Each dose, value: 20–40 mg }
  - { label: How often, value: 3 times a day }
interactions: It raises cyclosporine and tacrolimus levels, and cimetidine raises its own.
warnings: Angina sometimes worsens at the start or after an increase, and needs urgent review. Severe narrowing of the aortic valve rules it out. Flushing and ankle swelling are common.
pregnancy: Hospitals use it for severe hypertension, but nifedipine is better known for daily use.
breastfeeding: Levels in milk seem low, on little evidence.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Grapefruit can raise its level.
cautionWith: [heart_failure, liver_disease, kidney_disease]
