name: Haloperidol
ingredients: [haloperidol]
route: oral
class: Antipsychotic
category: mental_health
otherNames: []
brands: [Haldol, Serenace, Dozic, Haldol Decanoate]
setId: 42549018-8f15-40b4-ac0a-8b06a2178e46
boxedWarning: Antipsychotics raise the risk of death in older people whose psychosis comes from dementia. Haloperidol is not approved for that use in the US.
uses: Treats psychosis, the tics of Tourette's syndrome and some severe behaviour problems.
dosage: Adults start on 0.5 to 2 mg two or three times a day for moderate symptoms, or 3 to 5 mg a dose for severe ones. Children, older people and frail people need less. These figures are not for the depot injection.
doseFacts:
  - { label: Moderate symptoms, value: 0.5–2 mg }
  - { label: Times a day, value: Two or three }
interactions: Medicines that affect heart rhythm, such as amiodarone, methadone and erythromycin, are risky with it. It opposes levodopa, adds to sedatives and can rarely harm the nerves with lithium. Rifampicin and carbamazepine lower its level.
warnings: Fainting, palpitations, a locked jaw or neck, or fever with rigid muscles needs emergency care. Long use can cause lasting involuntary movements. It must not be used in Parkinson's disease.
pregnancy: Babies exposed in the last three months may have tremor, stiffness or breathing and feeding problems. Do not stop without your psychiatrist's advice.
breastfeeding: It enters milk and the label advises against nursing; ask your specialist.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol can cause heavy sedation and low blood pressure with it.
cautionWith: [heart_disease, epilepsy]
