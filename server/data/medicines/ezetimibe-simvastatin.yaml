name: Ezetimibe with simvastatin
ingredients: [ezetimibe, simvastatin]
route: oral
class: Combined cholesterol tablet
category: heart
otherNames: []
brands: [Vytorin, Inegy]
setId: 89b860d2-de83-468e-b7e8-76aeec2edca2
uses: Lowers LDL cholesterol by cutting both what the liver makes and what the gut absorbs.
dosage: Take one tablet in the evening, in a strength from 10/10 mg to 10/40 mg. Never double up after a missed dose.
interactions: Clarithromycin, erythromycin, itraconazole, ritonavir, cyclosporine, danazol and gemfibrozil must not be taken with it. Amiodarone, amlodipine, diltiazem and verapamil limit the dose.
warnings: Unexplained muscle pain or weakness needs prompt care, urgently if urine turns dark. Report yellow skin too.
pregnancy: It is normally paused in pregnancy, so tell your prescriber when you know.
breastfeeding: Statins could disturb a baby's fat metabolism, and nursing is not advised.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Grapefruit juice raises the risk of muscle damage.
cautionWith: [liver_disease, kidney_disease]
