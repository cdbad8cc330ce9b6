name: Chlorpromazine
ingredients: [chlorpromazine]
route: oral
class: Phenothiazine antipsychotic
category: mental_health
otherNames: [CPZ]
brands: [Thorazine, Largactil]
setId: 9709ffde-7034-42be-97be-f5f39eeacf72
boxedWarning: Older people with dementia-related psychosis die sooner on antipsychotics. It is not approved for them.
uses: Treats schizophrenia and mania, and also severe nausea and hiccups that will not stop.
dosage: For psychosis outside hospital it may start at 10 mg three or four times a day, or 25 mg two or three times, and is raised gradually. Nausea takes 10 to 25 mg every 4 to 6 hours as needed. Older people need less.
interactions: It deepens the effect of opioids and sedatives, and opposes levodopa. Blood pressure tablets add to faintness, and QT-lengthening medicines to heart rhythm risk.
warnings: Fever with stiffness and confusion is an emergency. Report a sore throat, yellow skin, or movements of the face and tongue, which can become permanent. Protect your skin from the sun.
pregnancy: Newborns have had jaundice, tremor and abnormal reflexes, so it is used only when essential.
breastfeeding: It enters milk and may sedate the baby; decide with your prescriber.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Avoid alcohol, whose effects it magnifies.
cautionWith: [liver_disease, heart_disease, epilepsy]
