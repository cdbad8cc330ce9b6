name: Erythromycin
ingredients: [erythromycin]
route: oral
class: Macrolide antibiotic
category: infections
otherNames: [erythromycin ethylsuccinate, erythromycin stearate]
brands: [Ery-Tab, Erythrocin, E.E.S., EryPed, Eryc, Erymax, Erythroped, PCE, E-Mycin, Ilosone, Althrocin, Pantomicina]
setId: e54d66fa-93bb-4339-a75e-194a2e4488aa
uses: Treats chest, throat, skin and some sexually transmitted infections, including whooping cough. It is often chosen for people allergic to penicillin.
dosage: Adults usually take 250 mg four times a day or 500 mg every 12 hours, with up to 4 g a day for severe infections. Children usually have 30 to 50 mg per kg a day, split into equal doses.
doseFacts:
  - { label: Usual adult dose, value: 250 mg }
  - { label: How often, value: Four times a day }
  - { label: Daily limit, value: 4 g }
interactions: It must not be taken with simvastatin, lovastatin, pimozide or ergotamine. It raises the levels of many others, including colchicine, warfarin, digoxin, carbamazepine and theophylline, and is risky with heart rhythm medicines.
warnings: It can disturb the heart's rhythm, so fainting or palpitations need urgent care. Sickness and cramps are common. Report yellow skin, severe diarrhoea or worsening myasthenia gravis.
pregnancy: It has long been used in pregnancy when penicillin is unsuitable, and animal studies show no birth defects.
breastfeeding: A little enters the milk. The label advises caution, though it is commonly used; tell a doctor if a young baby starts vomiting forcefully.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [liver_disease, heart_disease]
