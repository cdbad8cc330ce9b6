name: Loxapine
ingredients: [loxapine]
route: oral
class: Antipsychotic
category: mental_health
otherNames: []
brands: [Loxitane, Loxapac]
setId: ce8c5a31-7600-4525-a0c7-b3adc9ec2977
boxedWarning: Elderly people with psychosis from dementia have a higher death rate on antipsychotics. Loxapine is not approved for them.
uses: Controls the symptoms of schizophrenia.
dosage: It usually starts at 10 mg twice a day and is raised over seven to ten days. Most people need 60 to 100 mg a day in divided doses, and more than 250 mg is not advised.
doseFacts:
  - { label: 'Start, twice a day', value: 10 mg }
  - { label: Usual total, value: 60–100 mg a day }
interactions: With lorazepam it has occasionally caused stupor and poor breathing. Other sedatives add to drowsiness, and it opposes Parkinson's medicines.
warnings: High fever with rigid muscles, or a seizure, needs emergency care. Tell your prescriber early about twitching of the face or tongue, trouble passing urine or faintness.
pregnancy: Newborns exposed in the final months may be agitated, floppy or slow to feed. Your psychiatrist can help weigh this against relapse.
breastfeeding: The label advises avoiding it while nursing where possible.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink, as sedation can become severe.
cautionWith: [epilepsy, heart_disease]
