name: Molindone
ingredients: [molindone]
route: oral
class: Antipsychotic
category: mental_health
otherNames: []
brands: [Moban]
setId: 1275e92f-9573-4d0c-8e77-1c9ac47696d2
boxedWarning: When older people with dementia are given antipsychotics for psychosis, more of them die. Molindone is not approved for this.
uses: Manages the symptoms of schizophrenia.
dosage: The usual start is 50 to 75 mg a day in divided doses, rising to 100 mg a day after 3 or 4 days. Severe illness may need up to 225 mg a day, while older people start lower.
doseFacts:
  - { label: Usual start, value: 50–75 mg a day }
  - { label: Up to, value: 225 mg a day }
interactions: Take care with opioids, barbiturates and other sedatives. It can work against medicines for Parkinson's disease.
warnings: Drowsiness, restlessness and stiffness are common early on. Report lip-smacking or other involuntary movements, and treat fever with rigid muscles as an emergency.
pregnancy: As with other antipsychotics, use near the birth can cause tremor or withdrawal in the baby. Ask your psychiatrist to plan with you.
breastfeeding: No data show whether it gets into milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol deepens the drowsiness.
