name: Metoclopramide
ingredients: [metoclopramide]
route: oral
class: Anti-sickness medicine
category: stomach
otherNames: []
brands: [Reglan, Maxolon, Primperan, Metozolv ODT, Gimoti, Plasil, Perinorm, Pramin, Carnotprim]
setId: 797aad80-0597-42f8-99d5-39de180c3b5a
boxedWarning: It can cause tardive dyskinesia, uncontrollable movements that may be permanent. The risk grows with the dose and time taken, so courses are kept as short as possible and normally under twelve weeks.
uses: Speeds a slow stomach in diabetes and relieves stubborn reflux. It is also widely prescribed for nausea.
dosage: For a slow stomach, the US dose for adults is 10 mg half an hour before each meal and at bedtime, up to 40 mg a day. Courses for nausea are smaller and last only days. Older people and those with kidney or liver disease need less.
doseFacts:
  - { label: Adult dose, value: 10 mg }
  - { label: Slow stomach limit, value: 40 mg a day }
interactions: Avoid antipsychotics, MAOIs and Parkinson's medicines. Fluoxetine, paroxetine and bupropion raise its level, and sedatives add to drowsiness.
warnings: Get urgent care for spasms of the face, neck or eyes, or fever with stiffness, and report low mood or restlessness. It is unsafe with epilepsy, Parkinson's disease, a phaeochromocytoma, a blocked or bleeding gut, or past involuntary movements from a medicine, and is not advised for children.
pregnancy: Large studies show no added risk to the pregnancy. The label warns that doses during delivery can cause abnormal movements or a blood problem in the newborn.
breastfeeding: It enters milk and can give a baby wind or tummy upset; report any unusual movements.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Alcohol increases the drowsiness.
cautionWith: [epilepsy, depression_or_anxiety, kidney_disease, liver_disease, high_blood_pressure]
