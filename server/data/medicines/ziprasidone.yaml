name: Ziprasidone
ingredients: [ziprasidone]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: [ziprasidone hydrochloride]
brands: [Geodon, Zeldox]
setId: 8326928a-2cb6-4f7f-9712-03a425a14c37
boxedWarning: The risk of death is higher when older people with dementia-related psychosis take antipsychotics. Ziprasidone is not approved for that purpose.
uses: Treats schizophrenia and the manic or mixed episodes of bipolar disorder.
dosage: Adults start on 20 mg twice a day for schizophrenia, or 40 mg twice a day for mania. It may be raised to 80 mg twice a day. Swallow the capsules whole.
doseFacts:
  - { label: 'Start, twice a day', value: 20–40 mg }
  - { label: 'Most, twice a day', value: 80 mg }
interactions: It must not be combined with medicines that prolong the QT interval, such as sotalol, amiodarone, quinidine and moxifloxacin, or taken within 14 days of an MAOI. Carbamazepine lowers its level, and ketoconazole raises it.
warnings: Long QT syndrome, a recent heart attack or uncontrolled heart failure rules it out. Fainting, a rash with fever, or fever with rigid muscles is an emergency. Report movements you cannot control.
pregnancy: Studies have not established a risk of birth defects. Use near the end can cause tremor or withdrawal in the newborn, so involve your psychiatrist.
breastfeeding: A little has been found in milk. Watch for sleepiness, irritability or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Always take it with a proper meal, or much of the dose is not absorbed.
alcohol: Alcohol adds to the drowsiness.
cautionWith: [heart_disease, heart_failure, diabetes, epilepsy, stroke]
