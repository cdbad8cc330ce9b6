name: Betaxolol eye drops
ingredients: [betaxolol]
route: ophthalmic
class: Beta blocker eye drops
category: eyes_and_ears
otherNames: []
brands: [Betoptic S, Betoptic]
setId: 905ba189-456c-4aa4-8231-39a971374ad8
uses: Lowers pressure inside the eye in open-angle glaucoma and ocular hypertension.
dosage: Shake the bottle and put one drop in each affected eye twice a day. Use any other eye drops at least 10 minutes earlier.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: How often, value: Twice a day }
interactions: Some is absorbed, so it adds to beta blocker tablets and other medicines that slow the heart.
warnings: It is not for people with a very slow pulse, heart block or uncontrolled heart failure. Seek care for wheezing, faintness or swollen ankles. It can mask low blood sugar.
pregnancy: There are no good studies of the drops in pregnancy.
breastfeeding: Betaxolol can collect in milk, so watch the baby for sleepiness or poor feeding.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [heart_failure, asthma, copd, diabetes]
