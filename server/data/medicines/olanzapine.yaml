name: Olanzapine
ingredients: [olanzapine]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Zyprexa, Zyprexa Zydis, Zalasta, Oleanz]
setId: e830f488-c689-40f6-9351-f9c7454ff1ea
boxedWarning: Older people with psychosis caused by dementia are more likely to die when given antipsychotics. Olanzapine is not approved for them.
uses: Treats schizophrenia and the manic or mixed phases of bipolar disorder. With fluoxetine, it treats bipolar depression and depression that has resisted other treatment.
dosage: Adults start on 5 to 10 mg once a day for schizophrenia, or 10 or 15 mg for mania. Teenagers start on 2.5 to 5 mg. Meals make no difference.
doseFacts:
  - { label: 'Schizophrenia, start', value: 5–10 mg }
  - { label: 'Mania, start', value: 10 or 15 mg }
  - { label: How often, value: Once a day }
interactions: Diazepam, other sedatives and blood pressure medicines add to drowsiness and faintness. Fluvoxamine raises its level, while carbamazepine and smoking lower it. It works against Parkinson's medicines.
warnings: Weight, blood sugar and cholesterol often rise and need checking. High fever with stiff muscles and confusion is an emergency, as is a rash with fever and swollen glands. Report great thirst, or movements of the face or tongue that you cannot control.
pregnancy: Studies have not linked it to birth defects. Use in the last three months can leave the newborn shaky, sleepy or slow to feed, so plan the birth with your team and do not stop on your own.
breastfeeding: It enters milk, and some babies have been drowsy, irritable or fed poorly.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol deepens the sleepiness and the dizziness on standing.
cautionWith: [diabetes, epilepsy, heart_disease, stroke]
