name: Cariprazine
ingredients: [cariprazine]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Vraylar, Reagila]
setId: 4b5f7c65-aa2d-452a-b3db-bc85c06ff12f
boxedWarning: It is not approved for psychosis in dementia, where antipsychotics raise the risk of death. Young people treated for depression may have more suicidal thoughts.
uses: Treats schizophrenia and bipolar mania or depression, and is added to an antidepressant when that is not enough.
dosage: Adults start on 1.5 mg once a day. The limit is 3 mg for depression and 6 mg for schizophrenia or mania.
doseFacts:
  - { label: Adult start, value: 1.5 mg }
  - { label: How often, value: Once a day }
interactions: Clarithromycin, azole antifungals and diltiazem raise its level, so the dose is cut. Rifampicin and carbamazepine are not advised with it.
warnings: Side effects can appear weeks after a change, because it builds up slowly. Report restlessness or involuntary movements. Fever with rigid muscles is an emergency.
pregnancy: Late use may cause stiffness or withdrawal in the newborn, and it stays in the body for weeks.
breastfeeding: It has not been studied in human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [diabetes, epilepsy]
