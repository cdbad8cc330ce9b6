name: Quetiapine
ingredients: [quetiapine]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: [quetiapine fumarate]
brands: [Seroquel, Seroquel XR, Biquelle XL, Qutipin, Quetia]
setId: 2d77412a-e084-4406-ac33-d882aece9354
boxedWarning: It raises the risk of death in older people with dementia-related psychosis and is not approved for them. In children and young adults it can increase suicidal thoughts, so changes in mood need prompt attention.
uses: Treats schizophrenia and both the manic and depressed phases of bipolar disorder.
dosage: With ordinary tablets, adults with schizophrenia start on 25 mg twice a day and build to between 150 and 750 mg a day; mania needs 400 to 800 mg a day. For bipolar depression, 50 mg at bedtime is stepped up to 300 mg over four days.
interactions: Ketoconazole, clarithromycin and ritonavir greatly raise its level, while phenytoin, carbamazepine and rifampin lower it. Avoid methadone, amiodarone and others that prolong the QT interval. Sedatives and blood pressure tablets add to its effects.
warnings: Drowsiness and dizziness on standing are common, and weight, blood sugar and cholesterol need checking. Get emergency care for fainting, or fever with stiffness and confusion. Report severe constipation or movements you cannot control.
pregnancy: Studies have not tied it to birth defects, but late use can cause temporary withdrawal or stiffness in the newborn. Relapse is a real risk, so plan with your psychiatrist.
breastfeeding: The baby receives under 1% of your dose for their weight, and no consistent problems have been reported.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: It strengthens alcohol's effect on thinking and balance.
cautionWith: [diabetes, heart_disease, epilepsy, liver_disease, stroke]
