name: Amlodipine with atorvastatin
ingredients: [amlodipine, atorvastatin]
route: oral
class: Calcium blocker with statin
category: heart
otherNames: []
brands: [Caduet]
setId: 4c7b1b11-90a3-bc1c-0e45-9e2a14ef0b03
uses: Treats high blood pressure or angina together with high cholesterol.
dosage: Take one tablet a day, at any time. Each part is dosed separately; the amlodipine is usually 5 mg and at most 10 mg.
interactions: Clarithromycin, itraconazole, cyclosporine, gemfibrozil and some HIV and hepatitis C medicines raise the risk of muscle damage.
warnings: Unexplained muscle pain, particularly with dark urine, needs a same-day test. Report yellow skin, faintness or worse chest pain. Liver failure rules it out.
pregnancy: Statins are normally paused, so ask for a blood pressure medicine on its own.
breastfeeding: Breastfeeding is not advised with a statin.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Large amounts of grapefruit juice raise its levels.
cautionWith: [liver_disease, kidney_disease]
