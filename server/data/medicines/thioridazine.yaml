name: Thioridazine
ingredients: [thioridazine]
route: oral
class: Phenothiazine antipsychotic
category: mental_health
otherNames: []
brands: [Mellaril, Melleril]
setId: 1fd16a99-e856-4a37-9dae-c443714fac14
boxedWarning: It prolongs the heart's QT interval and can cause sudden death, so it is used only when other antipsychotics have failed. It also raises the death rate in older people with dementia-related psychosis.
uses: Treats schizophrenia that has not responded to other medicines.
dosage: Adults start on 50 to 100 mg three times a day. The long-term total is 200 to 800 mg a day in two to four doses, kept as low as possible.
doseFacts:
  - { label: Starting single dose, value: 50–100 mg }
  - { label: Daily limit, value: 800 mg }
interactions: Fluoxetine, paroxetine, fluvoxamine, propranolol and pindolol raise its level and must not be taken with it. Nor may any medicine that prolongs the QT interval.
warnings: Long QT syndrome or a past rhythm disorder rules it out, so you need an ECG and potassium test first. Fainting, palpitations or fever with rigid muscles is an emergency. Report dim or brownish vision, and movements you cannot control.
pregnancy: Babies exposed in the last three months may have breathing, feeding or movement problems. Ask your psychiatrist for an early review.
breastfeeding: There is almost no published experience, so other antipsychotics are preferred.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol intensifies the sedation.
cautionWith: [heart_disease, epilepsy]
