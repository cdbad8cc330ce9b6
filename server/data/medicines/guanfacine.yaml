name: Guanfacine
ingredients: [guanfacine]
route: oral
class: Non-stimulant ADHD medicine
category: mental_health
otherNames: []
brands: [Intuniv, Tenex]
setId: 6460ad33-4feb-4a4d-9958-501084046389
uses: Improves attention and impulse control in ADHD, alone or with a stimulant. A short-acting tablet is used for blood pressure.
dosage: The slow-release tablet starts at 1 mg once a day and rises by no more than 1 mg a week, to between 1 and 7 mg depending on age and weight. Swallow it whole. It cannot be swapped for the short-acting kind at the same dose.
doseFacts:
  - { label: Start, value: 1 mg }
  - { label: How often, value: Once a day }
interactions: Ketoconazole and fluconazole raise its level; rifampicin and efavirenz lower it. Sedatives and blood pressure medicines add to its effects.
warnings: Sleepiness, a slow pulse and fainting can occur, more so when hot or dehydrated. Stopping suddenly can send blood pressure dangerously high, so it is reduced in steps.
pregnancy: Animal studies were reassuring at modest doses, but there are no good human studies.
breastfeeding: It is found in animal milk. If you breastfeed, watch for a sleepy baby.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Do not take it with a fatty meal or grapefruit juice, which raise its level.
alcohol: Alcohol adds to the drowsiness and faintness.
cautionWith: [heart_disease, kidney_disease]
