name: Lumateperone
ingredients: [lumateperone]
route: oral
class: Antipsychotic
category: mental_health
otherNames: []
brands: [Caplyta]
setId: db730b06-6351-47fd-8183-e61e61bbead5
boxedWarning: Older people with dementia are likelier to die on antipsychotics. In young people treated for depression, watch for suicidal thoughts.
uses: Treats schizophrenia and bipolar depression, and is added to antidepressants that are not enough alone.
dosage: Take 42 mg once a day from the start. Moderate or severe liver disease calls for 21 mg.
doseFacts:
  - { label: Adults, value: 42 mg }
  - { label: Taken, value: Once a day }
interactions: Carbamazepine, rifampin and St John's wort make it fail. Clarithromycin, azole antifungals and diltiazem raise it enough to need a smaller capsule.
warnings: Fever with stiff muscles and confusion is an emergency. Report movements that you cannot control. It can cause sleepiness, faintness on standing and higher blood sugar.
pregnancy: Babies exposed in the last months can be stiff, shaky or slow to feed at first.
breastfeeding: There is little information, so ask your prescriber.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol adds to the drowsiness.
cautionWith: [liver_disease, diabetes, epilepsy, stroke]
