name: Leuprolide
ingredients: [leuprolide]
route: injection
class: Sex hormone suppressant
category: cancer
otherNames: [leuprorelin]
brands: [Lupron Depot, Eligard, Prostap, Lucrin, Vabrinty]
setId: 008776cc-83f1-4f8c-819b-6471425da15f
uses: Treats advanced prostate cancer. Other brands are used for endometriosis, fibroids and early puberty.
dosage: For prostate cancer, a nurse injects 7.5 mg monthly, 22.5 mg every 3 months, 30 mg every 4 or 45 mg every 6. Other uses have their own doses.
interactions: Medicines that prolong the QT interval add to its effect on heart rhythm.
warnings: Symptoms can flare in the first weeks; weak legs or being unable to pass urine is an emergency. It raises the risk of diabetes, heart attack and stroke. Seizures and severe rashes are rare.
pregnancy: It can cause a miscarriage, and must not be given.
breastfeeding: It is not used while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, diabetes, epilepsy, depression_or_anxiety]
