name: Vinorelbine
ingredients: [vinorelbine]
route: injection
class: Vinca chemotherapy
category: cancer
otherNames: [vinorelbine tartrate]
brands: [Navelbine]
setId: 10a70995-e04d-4044-b1dc-c9aa27460397
boxedWarning: It can severely suppress the bone marrow, leading to serious infection, septic shock and death. Doses are cut or delayed when blood counts are low.
uses: Treats advanced non-small cell lung cancer, alone or with cisplatin.
dosage: A dose of 25 to 30 mg per square metre of body surface goes into a vein once a week, over 6 to 10 minutes. Blood counts and liver tests are checked first.
interactions: Clarithromycin, azole antifungals and ritonavir can intensify its side effects.
warnings: Treat any fever as an emergency. Severe constipation, new cough or breathlessness, numb hands or feet, or burning at the drip site also needs prompt attention.
pregnancy: It can damage an unborn baby, and both women and men need contraception during and for months after treatment.
breastfeeding: Do not breastfeed until your team says that enough time has passed since the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
isWeekly: true
cautionWith: [liver_disease]
