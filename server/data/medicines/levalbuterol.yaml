name: Levalbuterol
ingredients: [levalbuterol]
route: inhaled
class: Quick-relief bronchodilator
category: breathing
otherNames: [levosalbutamol]
brands: [Xopenex, Xopenex HFA, Levolin]
setId: null
uses: Relieves wheezing and chest tightness in asthma within minutes.
dosage: Use the inhaler or nebuliser when symptoms start, as set out in your asthma plan. Needing it more often than usual means your asthma should be reviewed soon.
interactions: Beta blockers can cancel its effect. Tricyclic and MAOI antidepressants increase its effect on the heart, and water tablets add to low potassium. It doubles up with salbutamol.
warnings: Shakiness and a fast pulse are common. Call an ambulance if it is not helping, breathing gets worse after a dose, or you are too breathless to talk.
pregnancy: 'Keep using your reliever: an attack starves the baby of oxygen. Its close relative salbutamol has a long record in pregnancy.'
breastfeeding: Very little of an inhaled dose is expected to reach milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease]
