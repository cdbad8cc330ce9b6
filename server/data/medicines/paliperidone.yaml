name: Paliperidone
ingredients: [paliperidone]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: [9-hydroxyrisperidone]
brands: [Invega, Invega Sustenna, Xeplion, Erzofri]
setId: 71985eb4-07df-41c9-8b9a-85f39e92b7d0
boxedWarning: Antipsychotics raise the death rate in older people whose psychosis comes from dementia, and this one is not approved for that use.
uses: Treats schizophrenia from age twelve, and schizoaffective disorder in adults.
dosage: Adults usually take 6 mg once a day, within a range of 3 to 12 mg; teenagers start on 3 mg. Swallow the tablet whole. Its empty shell may show in your stool. The long-acting injections are dosed quite differently.
doseFacts:
  - { label: 'Adults, once a day', value: 6 mg }
  - { label: Adult daily limit, value: 12 mg }
interactions: Avoid medicines that prolong the QT interval, such as sotalol, amiodarone and moxifloxacin. Carbamazepine lowers its level and valproate raises it. Sedatives and blood pressure tablets add to dizziness, and risperidone doubles up on it.
warnings: Fever with rigid muscles, fainting or an erection that will not go down needs emergency care. Tell your doctor about uncontrolled movements, weight gain, thirst, leaking breasts or missed periods. Kidney disease needs a lower dose, and an allergy to risperidone rules it out.
pregnancy: No link with birth defects has been shown. Babies exposed late in pregnancy may be stiff, jittery or slow to feed, so talk it over with your psychiatrist before changing anything.
breastfeeding: It is found in milk. Watch the baby for sleepiness, tremor and slow weight gain.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Avoid alcohol, which increases the sedation.
cautionWith: [kidney_disease, diabetes, heart_disease, epilepsy, stroke]
