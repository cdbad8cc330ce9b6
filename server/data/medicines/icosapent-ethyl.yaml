name: Icosapent ethyl
ingredients: [icosapent ethyl]
route: oral
class: Purified omega-3
category: heart
otherNames: []
brands: [Vascepa, Vazkepa]
setId: 3637187f-70bc-eb31-e063-6294a90ad3cb
uses: Lowers very high triglycerides, along with diet.
dosage: Swallow two 1 gram capsules whole, twice a day with food.
doseFacts:
  - { label: Daily total, value: 4 grams }
interactions: It adds a little to the bleeding risk of blood thinners, aspirin and clopidogrel.
warnings: It can set off atrial fibrillation, so report palpitations or faintness. It is made from fish, which matters if you are allergic.
pregnancy: Reports are too few to show whether it is safe.
breastfeeding: Omega-3 fats pass into milk; this dose has not been studied.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, liver_disease]
