name: Fluphenazine
ingredients: [fluphenazine]
route: oral
class: Phenothiazine antipsychotic
category: mental_health
otherNames: []
brands: [Prolixin, Permitil, Modecate, Moditen]
setId: 53864ae1-046e-f6de-e063-6294a90a13af
boxedWarning: Older people with dementia-related psychosis are more likely to die when given antipsychotics, and it is not approved for them.
uses: Reduces hallucinations, delusions and disordered thinking in schizophrenia and other psychoses.
dosage: With tablets, adults start on a total of 2.5 to 10 mg a day, divided into doses 6 to 8 hours apart. Once symptoms settle, this can often be eased down to 1 to 5 mg once a day. The long-acting injection is dosed quite differently.
doseFacts:
  - { label: Adult start, value: 2.5–10 mg a day }
  - { label: Once settled, value: 1–5 mg a day }
interactions: Opioids and sleeping tablets add to drowsiness, and medicines that affect heart rhythm add to that risk. It works against levodopa.
warnings: Fever with stiff muscles and confusion is an emergency. Report movements of the tongue or face that you cannot control, as they can become permanent. It is unsuitable with liver damage or a blood disorder.
pregnancy: Use in the last three months can leave a newborn stiff, shaky or slow to feed. Plan ahead with your psychiatrist instead of stopping.
breastfeeding: Little is known; a baby would need watching for drowsiness.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol makes the sedation heavier.
cautionWith: [liver_disease, epilepsy, heart_disease]
