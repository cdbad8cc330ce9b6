name: Bisoprolol with hydrochlorothiazide
ingredients: [bisoprolol, hydrochlorothiazide]
route: oral
class: Beta blocker with diuretic
category: heart
otherNames: []
brands: [Ziac, Lodoz, Concor Plus]
setId: d4243a76-516c-417e-80ba-444a21ecc688
uses: Treats high blood pressure.
dosage: It starts at 2.5/6.25 mg once a day, and can be raised every 14 days to 20/12.5 mg at most.
doseFacts:
  - { label: Usual start, value: 2.5/6.25 mg }
  - { label: Daily limit, value: 20/12.5 mg }
interactions: Verapamil, diltiazem, digoxin and clonidine can slow the heart too far. Lithium builds up, and anti-inflammatories blunt it.
warnings: Ending it suddenly can bring on angina or a heart attack. It is not for a very slow pulse, heart block, uncontrolled heart failure, kidneys that make no urine or a sulfonamide allergy. It can cause wheezing and hide low blood sugar.
pregnancy: It may slow the baby's growth and pulse, so ask about alternatives.
breastfeeding: The diuretic passes into milk and may reduce the supply.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, diabetes, kidney_disease, liver_disease, thyroid_disease]
