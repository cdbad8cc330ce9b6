name: Cholestyramine
ingredients: [cholestyramine resin]
route: oral
class: Bile acid binder
category: heart
otherNames: [colestyramine]
brands: [Questran, Questran Light, Prevalite]
setId: cc447b99-e654-42dd-8cf1-f9e7952a25cd
uses: Lowers cholesterol, and eases itching caused by a partly blocked bile flow.
dosage: Adults start with one sachet once or twice a day and usually build up to 2 to 4 sachets a day, split into two doses, with a limit of six. Always stir the powder into a drink; never take it dry.
doseFacts:
  - { label: Usual daily amount, value: 2–4 sachets }
interactions: It traps many medicines in the gut, including warfarin, levothyroxine, digoxin and the pill. Take others at least an hour before it or four to six hours after.
warnings: It commonly constipates, and is not used when the bile duct is completely blocked. Long use can leave you short of vitamins A, D and K, so report easy bleeding. The light version contains phenylalanine.
pregnancy: It is not absorbed, but it blocks vitamins the baby needs, so supplements may have to be adjusted.
breastfeeding: It does not enter milk. The label still advises care, because the vitamins it blocks could run short for your baby too.
pregnancyRisk: caution
breastfeedingRisk: low
