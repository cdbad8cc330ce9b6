name: Gemfibrozil
ingredients: [gemfibrozil]
route: oral
class: Fibrate for blood fats
category: heart
otherNames: []
brands: [Lopid]
setId: c48855b7-215e-453b-b3b1-a0f9dee7221f
uses: Brings down triglycerides that are high enough to threaten the pancreas, when diet has not been enough.
dosage: 'Adults take 1200 mg a day, split into two doses: one 30 minutes before breakfast and one 30 minutes before the evening meal.'
doseFacts:
  - { label: Daily total, value: 1200 mg }
  - { label: Split into, value: Two doses }
  - { label: Before meals by, value: 30 min }
interactions: It must not be taken with simvastatin, repaglinide, dasabuvir or selexipag. Other statins and colchicine also risk severe muscle damage, and warfarin usually needs lowering.
warnings: It can cause gallstones, so report pain under the right ribs. Muscle pain or dark urine needs prompt attention. It is unsuitable with liver, gallbladder or severe kidney disease.
pregnancy: Animal studies showed harm at doses close to human ones, so it is used only if clearly needed.
breastfeeding: The label advises choosing between the medicine and breastfeeding, because of tumours seen in animals.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease]
