name: Abiraterone
ingredients: [abiraterone]
route: oral
class: Prostate cancer hormone blocker
category: cancer
otherNames: []
brands: [Zytiga, Yonsa]
setId: b8967e10-f768-47ce-ac9e-2324c8390132
uses: Treats prostate cancer that has spread, together with a steroid.
dosage: It is swallowed whole once a day. Brands differ in dose and in whether food is allowed, so follow your own pack, and keep taking the steroid that goes with it.
interactions: Rifampin and carbamazepine weaken it. It raises levels of thioridazine, dextromethorphan and metoprolol, and can cause low blood sugar with repaglinide or pioglitazone.
warnings: Blood pressure, potassium and the liver are checked regularly. Get care quickly for swelling, muscle weakness, palpitations or yellow skin.
pregnancy: It is not meant for women, and could damage or end a pregnancy. Men should use contraception.
breastfeeding: Nothing is known about it in milk.
pregnancyRisk: avoid
breastfeedingRisk: unknown
food: Food multiplies what is absorbed from Zytiga and its generics, which need an empty stomach. Yonsa does not.
cautionWith: [heart_failure, heart_disease, high_blood_pressure, liver_disease]
