name: Liothyronine
ingredients: [liothyronine]
route: oral
class: Fast-acting thyroid hormone
category: hormones
otherNames: [T3, triiodothyronine]
brands: [Cytomel, Tertroxin, Triostat]
setId: 0b0f2db9-642d-d84f-b102-b43de34bbe75
boxedWarning: Thyroid hormone is not a slimming treatment. Taking more than the body needs can cause serious or fatal toxicity.
uses: Treats an underactive thyroid, and is used during the care of thyroid cancer.
dosage: Used on its own, adults start on 25 mcg once a day and usually need 25 to 75 mcg. Older people and those with heart disease start on 5 mcg. Much less is given when it is added to levothyroxine.
doseFacts:
  - { label: 'Usual, on its own', value: 25–75 mcg a day }
  - { label: Start if older, value: 5 mcg a day }
interactions: It increases the effect of warfarin and can raise your need for diabetes medicine. Colestyramine blocks its absorption, and decongestants add to the strain on the heart.
warnings: It acts quickly, so too much soon causes a racing heart, sweating or anxiety. Get emergency care for chest pain or an irregular pulse. It is unsafe with untreated adrenal failure.
pregnancy: It has not been shown to cause harm, and thyroid treatment must continue. See your doctor promptly, as levothyroxine supplies the baby better.
breastfeeding: Only minimal amounts pass into milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease]
