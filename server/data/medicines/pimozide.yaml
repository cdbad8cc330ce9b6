name: Pimozide
ingredients: [pimozide]
route: oral
class: Antipsychotic for severe tics
category: mental_health
otherNames: []
brands: [Orap]
setId: 70b079e2-a1f7-4a93-8685-d60a4d7c1280
uses: Reduces disabling tics in Tourette's syndrome when standard treatment has not helped.
dosage: Adults start on 1 to 2 mg a day in divided doses, increasing slowly. The limit is 10 mg a day, or 0.2 mg per kg if that is less. A gene test is advised before going above 4 mg a day.
doseFacts:
  - { label: 'Adult start, daily', value: 1–2 mg }
  - { label: Never more than, value: 10 mg a day }
interactions: Many medicines can cause a fatal heart rhythm with it. They include clarithromycin, erythromycin, azithromycin, azole antifungals, ritonavir, sertraline, paroxetine, citalopram, escitalopram and anything that prolongs the QT interval.
warnings: ECGs are needed before and during treatment, and it is unsafe with a rhythm disorder or low potassium or magnesium. Fainting, palpitations or fever with stiff muscles is an emergency. Report new movements of the mouth or tongue.
pregnancy: Data are sparse, and exposure late in pregnancy can cause stiffness, tremor or withdrawal in the newborn.
breastfeeding: Whether it enters milk has not been studied.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Avoid grapefruit juice, which raises its level.
alcohol: Alcohol increases the drowsiness.
cautionWith: [heart_disease, epilepsy]
