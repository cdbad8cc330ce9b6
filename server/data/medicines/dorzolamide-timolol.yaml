name: Dorzolamide with timolol eye drops
ingredients: [dorzolamide, timolol]
route: ophthalmic
class: Combination glaucoma drops
category: eyes_and_ears
otherNames: []
brands: [Cosopt, Cosopt PF]
setId: 2d5dcaa5-97ee-40c3-aa29-fcfb91fb78e1
uses: Lowers eye pressure when a beta blocker drop alone is not enough.
dosage: Use one drop in each affected eye twice a day. Wait five minutes before any other drops.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: How often, value: Twice a day }
interactions: Timolol reaches the bloodstream, so beta blocker tablets, verapamil, diltiazem and digoxin can slow the heart further. Quinidine and some SSRIs strengthen it.
warnings: It must not be used by anyone who has had asthma, or has severe COPD, a slow pulse, heart block or uncontrolled heart failure. Wheezing, fainting or a severe rash needs urgent care. It can hide a hypo.
pregnancy: There are no adequate studies; ask your eye doctor to review it.
breastfeeding: Timolol is found in milk after eye use and could slow a baby's pulse.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, diabetes, kidney_disease]
