name: Iloperidone
ingredients: [iloperidone]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Fanapt]
setId: 33f60b40-3fca-11de-8f56-0002a5d5c51b
boxedWarning: It is not approved for psychosis caused by dementia, because older people with dementia die more often on antipsychotics.
uses: Treats schizophrenia, and manic or mixed episodes of bipolar disorder, in adults.
dosage: It starts at 1 mg twice a day and is stepped up over several days to avoid fainting. The usual dose is 6 to 12 mg twice a day for schizophrenia, and 12 mg twice a day for mania.
doseFacts:
  - { label: Start, value: 1 mg }
  - { label: Schizophrenia, value: 6–12 mg }
  - { label: How often, value: Twice a day }
interactions: Avoid other medicines that lengthen the QT interval, such as amiodarone, methadone and moxifloxacin. Fluoxetine, paroxetine and ketoconazole mean the dose must be cut.
warnings: Stand up slowly. Get emergency care for fainting, palpitations, high fever with stiffness, or an erection that will not go down. It can raise weight and blood sugar and cause involuntary movements.
pregnancy: Exposure late in pregnancy can cause stiffness or withdrawal in the newborn. Decide on treatment with your psychiatrist.
breastfeeding: Breastfeeding is not advised, as its effects on a baby are unknown and could be serious.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [heart_disease, diabetes, liver_disease, epilepsy]
