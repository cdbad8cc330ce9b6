name: Brompheniramine with pseudoephedrine and dextromethorphan
ingredients: [brompheniramine, dextromethorphan, pseudoephedrine]
route: oral
class: Cough and cold syrup
category: allergy_and_colds
otherNames: []
brands: [Bromfed DM, Dimetane DX]
setId: 30f0317c-4793-4b88-8c06-c0f3cb12b3ea
uses: Eases the cough and blocked or runny nose of a cold or allergy.
dosage: From age 12 the dose is 10 mL every 4 hours; from 6 to under 12 it is 5 mL. Give no more than 6 doses in 24 hours. For younger children use only the amount their doctor set.
doseFacts:
  - { label: Age 12 and over, value: 10 mL }
  - { label: Every, value: 4 h }
  - { label: Daily limit, value: 6 doses }
interactions: With an MAOI it can be fatal. Sedatives increase drowsiness, and it can work against blood pressure tablets.
warnings: Measure carefully, since an overdose can cause fits or death in small children. It can make adults sleepy and children excitable. Severe high blood pressure or coronary disease rules it out; ask first if you have glaucoma or trouble passing urine.
pregnancy: Pseudoephedrine narrows blood vessels and is generally avoided, particularly in the first three months.
breastfeeding: The label rules it out while breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Alcohol makes the drowsiness worse.
cautionWith: [high_blood_pressure, heart_disease, asthma, diabetes, thyroid_disease]
