name: Pralatrexate
ingredients: [pralatrexate]
route: injection
class: Antifolate chemotherapy
category: cancer
otherNames: []
brands: [Folotyn]
setId: 9f3d9c4d-9386-4451-b712-0fbdc5478d8f
uses: Treats peripheral T-cell lymphoma that has come back or not responded to other treatment.
dosage: A dose of 30 mg per square metre of body surface goes into a vein once a week for 6 weeks of each 7-week cycle. Daily folic acid and regular vitamin injections start beforehand to soften side effects.
interactions: Probenecid and anti-inflammatory painkillers slow its removal and should be avoided. Co-trimoxazole can also add to its toxicity.
warnings: It lowers blood counts, so fever or bleeding needs emergency care. Tell your team promptly about mouth sores, peeling or blistered skin, or jaundice. Poor kidney function makes all of these more likely.
pregnancy: It can seriously harm an unborn baby, so reliable contraception is needed during and after treatment.
breastfeeding: Chemotherapy in milk could harm the baby; do not breastfeed until your team says it is safe.
pregnancyRisk: avoid
breastfeedingRisk: avoid
isWeekly: true
cautionWith: [kidney_disease, liver_disease]
