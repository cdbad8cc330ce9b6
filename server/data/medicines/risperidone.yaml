name: Risperidone
ingredients: [risperidone]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Risperdal, Risperdal M-Tab, Risperdal Consta, Perseris, Uzedy, Sizodon, Rykindo]
setId: 7e117c7e-02fc-4343-92a1-230061dfc5e0
boxedWarning: Older people who have psychosis from dementia are at greater risk of dying when they take antipsychotics. The US label does not approve risperidone for them.
uses: Treats schizophrenia, bipolar mania, and severe irritability in autistic children and teenagers.
dosage: Adults with schizophrenia start on 2 mg a day and usually take 4 to 8 mg, in one or two doses. Mania starts at 2 to 3 mg a day, up to 6 mg. Children begin on 0.25 or 0.5 mg a day. None of this applies to the long-acting injections.
doseFacts:
  - { label: 'Adult start, daily', value: 2–3 mg }
  - { label: 'Child start, daily', value: 0.25–0.5 mg }
interactions: Fluoxetine and paroxetine raise its level, and carbamazepine and rifampin lower it. It adds to sedatives and blood pressure medicines and counters levodopa.
warnings: Do not take it if you are allergic to paliperidone. Stroke signs, or a high temperature with stiffness, need an ambulance. Tell your doctor about tremor, restlessness or facial movements, and about weight gain, great thirst, breast swelling or milk, and missed periods.
pregnancy: Overall, studies have not established a link with birth defects. Newborns exposed in the last months can be floppy, shaky or slow to feed, so tell your maternity team and keep your psychiatrist involved.
breastfeeding: It passes into milk, and sleepiness, jitteriness and poor weight gain have been reported.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol adds to drowsiness and the risk of falls.
cautionWith: [diabetes, heart_disease, stroke, epilepsy, kidney_disease, liver_disease]
