name: Propafenone
ingredients: [propafenone]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: [propafenone hydrochloride]
brands: [Rythmol, Rythmol SR, Arythmol]
setId: faa8e971-4b4f-43db-be97-33acc16dcdc7
boxedWarning: Closely related medicines increased deaths in people who had had a heart attack. It can provoke dangerous rhythms, above all in a damaged heart.
uses: Keeps attacks of atrial fibrillation and other fast rhythms from returning, and treats life-threatening ventricular rhythms.
dosage: With ordinary tablets, adults start on 150 mg every 8 hours. At intervals of at least 3 to 4 days this may rise to 225 mg and then 300 mg, up to 900 mg a day.
doseFacts:
  - { label: Starting dose, value: 150 mg }
  - { label: Every, value: 8 h }
  - { label: Daily limit, value: 900 mg }
interactions: It raises levels of digoxin, warfarin and metoprolol. Ritonavir, paroxetine, ketoconazole and erythromycin raise its own, and amiodarone and quinidine should be avoided.
warnings: Fainting, new palpitations or breathlessness needs emergency care, and fever with a sore throat needs a blood count. It must not be used with heart failure, Brugada syndrome, a slow pulse, asthma or severe lung disease.
pregnancy: Case reports have shown no harm, but there are no studies. An untreated rhythm problem is itself a risk, so stay in touch with your cardiologist.
breastfeeding: Low levels have been reported in milk, with little information on babies.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Grapefruit juice can raise its level.
cautionWith: [heart_failure, heart_disease, asthma, copd, liver_disease, kidney_disease]
