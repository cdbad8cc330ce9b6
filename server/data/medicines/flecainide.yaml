name: Flecainide
ingredients: [flecainide]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Tambocor]
setId: 74c1eb2a-a37f-4f33-86bf-51e0d1d0c2bc
boxedWarning: In a trial, people who had had a heart attack were more likely to die or suffer cardiac arrest on flecainide. It can itself set off dangerous rhythms, and is not recommended for permanent atrial fibrillation.
uses: Prevents bouts of fast or irregular heartbeat, including atrial fibrillation, in people whose heart is otherwise sound. It also treats some life-threatening rhythms.
dosage: For bouts of atrial fibrillation or SVT, the start is 50 mg every 12 hours, raised no more often than every four days to at most 300 mg a day. Treatment of ventricular rhythms begins in hospital.
doseFacts:
  - { label: Start for AF or SVT, value: 50 mg }
  - { label: Every, value: 12 h }
  - { label: Limit for AF or SVT, value: 300 mg a day }
interactions: Amiodarone, ritonavir, quinidine and cimetidine raise its level. Beta blockers, verapamil and disopyramide can weaken the heartbeat with it, and digoxin levels rise a little.
warnings: Fainting, new palpitations, chest pain or growing breathlessness needs emergency care. Dizziness and blurred sight are common. It is unsafe in some kinds of heart block without a pacemaker.
pregnancy: High doses harmed unborn rabbits. Specialists do use it in pregnancy when needed, so ask yours for a review.
breastfeeding: It concentrates in milk, although the baby's dose is thought to be small. Let the baby's doctor know.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [heart_disease, heart_failure, kidney_disease, liver_disease]
