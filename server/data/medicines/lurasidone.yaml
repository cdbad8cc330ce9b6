name: Lurasidone
ingredients: [lurasidone]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Latuda]
setId: bceb350e-4b88-4de1-9629-9629365a27a7
boxedWarning: It raises the risk of death in older people with dementia-related psychosis and is not approved for them. Like antidepressants, it may increase suicidal thoughts in children and young adults.
uses: Treats schizophrenia from age 13 and bipolar depression from age 10.
dosage: It is taken once a day. Adults start on 40 mg for schizophrenia, up to 160 mg, or on 20 mg for bipolar depression, up to 120 mg. Young people take no more than 80 mg.
doseFacts:
  - { label: Schizophrenia start, value: 40 mg }
  - { label: Bipolar start, value: 20 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with ketoconazole, clarithromycin or ritonavir, nor with rifampicin, carbamazepine, phenytoin or St John's wort. Diltiazem, verapamil and fluconazole call for a lower dose.
warnings: Restlessness, sleepiness and nausea are common, and weight and blood sugar should be checked. Get urgent help for fever with stiffness, or thoughts of self-harm, and report movements you cannot control.
pregnancy: It has not been studied in pregnancy, and late use may cause temporary movement or feeding problems in the baby.
breastfeeding: No studies have looked at levels in human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Take it with a meal of at least 350 calories, and avoid grapefruit.
alcohol: Alcohol increases drowsiness and dizziness.
cautionWith: [diabetes, kidney_disease, liver_disease, epilepsy]
