name: Prochlorperazine
ingredients: [prochlorperazine]
route: oral
class: Phenothiazine anti-sickness medicine
category: stomach
otherNames: [prochlorperazine maleate]
brands: [Compazine, Stemetil, Buccastem, Compro]
setId: d6fc83ad-9cce-4e60-854c-3825313ee60c
boxedWarning: Medicines of this kind increase deaths among older people with dementia-related psychosis, and it is not approved for them.
uses: Controls severe nausea and vomiting. It also treats schizophrenia and, briefly, anxiety.
dosage: For sickness, adults swallow 5 or 10 mg three or four times a day, rarely more than 40 mg in all; older people need less. Tablets that dissolve against the gum have their own dose. It is not for children under 2. Suppositories are a different strength.
doseFacts:
  - { label: 'Adults, for sickness', value: 5 or 10 mg }
  - { label: Usual daily limit, value: 40 mg }
interactions: Opioids and sedatives add to drowsiness. Metoclopramide and antipsychotics make movement side effects likelier, and it blocks Parkinson's medicines.
warnings: Spasms of the neck, eyes or tongue, or fever with rigid muscles, need emergency care. Long use can cause lasting involuntary movements. It may make you drowsy or dizzy on standing.
pregnancy: It is often prescribed for pregnancy sickness, but the label advises against it unless vomiting is severe and will not settle. Use in the last three months can cause jaundice, tremor, stiffness or feeding trouble in the newborn.
breastfeeding: Some probably reaches the milk, so watch the baby for drowsiness.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Avoid alcohol, which adds to the sedation.
cautionWith: [epilepsy, liver_disease]
