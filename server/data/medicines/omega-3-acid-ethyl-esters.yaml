name: Omega-3-acid ethyl esters
ingredients: [omega-3 acid ethyl esters (usp)]
route: oral
class: Prescription fish oil
category: heart
otherNames: [omega-3, fish oil, omega-3 fatty acids]
brands: [Lovaza, Omacor, Omtryg]
setId: 9e041905-40a7-4d5b-af1c-6c544e0748b9
uses: Lowers very high triglycerides, a fat in the blood, alongside a low-fat diet.
dosage: On prescription, adults take 4 grams a day, as 4 capsules together or 2 capsules twice a day. Swallow them whole with a meal. Shop-bought fish oils differ in strength and dose, so follow their own pack.
doseFacts:
  - { label: 'Prescription, daily', value: 4 grams }
interactions: It may lengthen bleeding a little, so people on warfarin, aspirin or other blood thinners are checked from time to time.
warnings: It can bring back atrial fibrillation, so report a racing or uneven pulse. Mention any fish or shellfish allergy. LDL cholesterol can rise, and people with liver disease need liver tests.
pregnancy: Too few pregnancies have been reported at this strength to judge the risk.
breastfeeding: It raises the omega-3 content of milk. The effect of prescription doses on a baby has not been studied.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
