name: Vilazodone
ingredients: [vilazodone]
route: oral
class: SSRI-type antidepressant
category: mental_health
otherNames: []
brands: [Viibryd]
setId: f917f30d-f2a7-43eb-836f-53eaa2a31cb0
boxedWarning: Antidepressants can increase suicidal thoughts in young people, mainly early on. Get help at once if mood darkens. It is not approved for children.
uses: Treats depression in adults.
dosage: Take 10 mg once a day for 7 days, then 20 mg. It can later go to 40 mg, and is reduced gradually at the end.
doseFacts:
  - { label: First week, value: 10 mg }
  - { label: Usual dose, value: 20–40 mg }
interactions: It must be kept two weeks apart from MAO inhibitors. Tramadol and triptans add to serotonin, aspirin and blood thinners to bleeding, and clarithromycin raises its level.
warnings: Agitation with fever and twitching, a seizure or a painful red eye is an emergency. Tell your prescriber about racing thoughts or sexual problems.
pregnancy: Late use can cause breathing and feeding trouble in the newborn, which is weighed against untreated depression.
breastfeeding: It has not been studied during breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Take it with food, or much less is absorbed.
cautionWith: [epilepsy]
