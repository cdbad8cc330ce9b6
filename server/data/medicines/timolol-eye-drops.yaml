name: Timolol eye drops
ingredients: [timolol]
route: ophthalmic
class: Beta blocker eye drops
category: eyes_and_ears
otherNames: [timolol ophthalmic]
brands: [Timoptic, Timoptol, Istalol, Betimol, Timoptic-XE, Tiopex]
setId: 64561dfd-3704-4820-aef6-d0d26cef7255
uses: Lowers pressure inside the eye in open-angle glaucoma and ocular hypertension.
dosage: Start with one drop of the 0.25% strength in each affected eye twice a day, changing to 0.5% if needed; some people and some brands need it only once a day. Press on the inner corner of the eye afterwards to limit what reaches the body.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: Usual start, value: Twice a day }
interactions: Enough is absorbed to add to beta blocker tablets, verapamil, diltiazem and digoxin, slowing the heart. Quinidine, paroxetine and fluoxetine increase that effect.
warnings: Even as drops it can cause a fatal asthma attack, so asthma, severe COPD, heart block, a slow pulse or uncontrolled heart failure rules it out. Wheezing or fainting needs emergency care. It can mask low blood sugar.
pregnancy: There are no adequate studies, and enough is absorbed to act as a beta blocker. Tell your maternity team, who may check the baby's heart rate.
breastfeeding: It has been found in milk after eye use, and the label advises choosing between the drops and breastfeeding. If your doctor supports both, watch for a sleepy baby or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, diabetes]
