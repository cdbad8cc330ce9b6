name: Asenapine
ingredients: [asenapine]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Saphris, Sycrest, Secuado]
setId: 16e1cc9f-7699-49ea-b179-acb65e162304
boxedWarning: Antipsychotics raise the risk of death in older people with dementia, and it is not approved for them.
uses: Treats manic or mixed episodes of bipolar disorder.
dosage: Adults also on lithium or valproate start at 5 mg twice a day, and children aged 10 to 17 at 2.5 mg twice a day. The most is 10 mg twice a day. Let the tablet melt under the tongue without chewing or swallowing it. The Secuado patch has its own strengths.
doseFacts:
  - { label: Adult dose, value: 5–10 mg }
  - { label: How often, value: Twice a day }
interactions: It adds to the effect of blood pressure tablets and raises paroxetine levels. Fluvoxamine raises its own level. Avoid other medicines that lengthen the QT interval.
warnings: Severe allergy can follow even the first dose. High fever with rigid muscles is an emergency. Report fainting or involuntary movements, and have your weight and sugar checked. It must not be used in severe liver disease.
pregnancy: Use in the last three months can cause tremor, stiffness or feeding trouble in the newborn.
breastfeeding: It is not known how much gets into human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Wait ten minutes after a dose before eating or drinking.
alcohol: Alcohol worsens the sleepiness and dizziness.
cautionWith: [liver_disease, diabetes, epilepsy]
