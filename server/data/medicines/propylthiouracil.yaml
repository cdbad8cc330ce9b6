name: Propylthiouracil
ingredients: [propylthiouracil]
route: oral
class: Antithyroid medicine
category: hormones
otherNames: [PTU]
brands: []
setId: 53c5f586-3e72-479d-89ba-379683c8f6ba
boxedWarning: It can cause sudden liver failure, sometimes fatal, so it is kept for people who cannot have other treatments. It may still be the best choice just before and during the first three months of pregnancy.
uses: Slows an overactive thyroid when methimazole or carbimazole is unsuitable.
dosage: Adults usually start on 300 mg a day, split into three doses about 8 hours apart. Once the thyroid has settled, 100 to 150 mg a day is typical.
doseFacts:
  - { label: 'Start, daily total', value: 300 mg }
  - { label: 'Later, daily total', value: 100–150 mg }
interactions: It can change the effect of warfarin. As the thyroid calms, doses of beta blockers, digoxin and theophylline may need lowering.
warnings: Fever or a sore throat needs a blood count the same day, before the next dose, as white cells can vanish. Be just as quick with itching, loss of appetite, pain under the right ribs, dark urine or jaundice.
pregnancy: It is the usual choice early on, with a switch often made later to spare your liver. It can slow the baby's thyroid, so the dose is kept low and checked often.
breastfeeding: Very little gets into milk, and breastfeeding is usually possible.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [liver_disease]
