name: Perphenazine
ingredients: [perphenazine]
route: oral
class: Phenothiazine antipsychotic
category: mental_health
otherNames: []
brands: [Trilafon, Fentazin]
setId: 5fbfe9da-26e8-4705-98f3-42acd3d7b439
boxedWarning: It is not approved for psychosis in older people with dementia, who die more often when treated with antipsychotics.
uses: Treats schizophrenia, and severe nausea and vomiting in adults.
dosage: Outside hospital, schizophrenia treatment starts at 4 to 8 mg three times a day and is then cut to the least that works. Long use above 24 mg a day needs close supervision. For vomiting, 8 to 16 mg is spread over the day.
interactions: Opioids, barbiturates and drowsy antihistamines deepen its sedation. Fluoxetine and paroxetine raise its level, and it opposes levodopa.
warnings: Report lip smacking, tongue movements or restlessness early, as they can become permanent. High fever with stiffness is an emergency. It is unsuitable with liver damage or a blood or bone marrow disorder.
pregnancy: Use in the last three months can leave the newborn with tremor, odd muscle tone or trouble breathing and feeding. Review it with your psychiatrist.
breastfeeding: Its safety for a breastfed baby is not established; watch for drowsiness.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol adds to the sedation and can drop your blood pressure.
cautionWith: [liver_disease, epilepsy]
