name: Acetaminophen, dextromethorphan, doxylamine and phenylephrine
ingredients: [acetaminophen, dextromethorphan, doxylamine, phenylephrine]
route: oral
class: Night-time cold and flu remedy
category: allergy_and_colds
otherNames: []
brands: [NyQuil Severe, Vicks NyQuil Severe]
setId: 1236b463-0073-44b5-a516-5b7c06a40887
isOverTheCounter: true
uses: Eases aches, fever, cough and a blocked or runny nose at night.
dosage: From age 12, this liquid is taken as 30 mL every 4 hours, with no more than 4 doses in a day. Use its own cup, and check your pack, as strengths vary.
doseFacts:
  - { label: One dose, value: 30 mL }
  - { label: Daily limit, value: 4 doses }
interactions: Take nothing else that contains acetaminophen (paracetamol). It must not be used within two weeks of an MAO inhibitor. Ask first if you take warfarin, sedatives or antidepressants.
warnings: Too much destroys the liver, so get help for an overdose even if you feel well. It causes drowsiness, and is not for younger children. Ask first with glaucoma or an enlarged prostate. Red or blistering skin needs urgent care.
pregnancy: Plain acetaminophen is a better choice than a mixture with a decongestant.
breastfeeding: It may make the baby sleepy and reduce your milk.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol adds to both the sedation and the liver risk.
cautionWith: [liver_disease, heart_disease, high_blood_pressure, thyroid_disease, diabetes, asthma, copd]
