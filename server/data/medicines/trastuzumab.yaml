name: Trastuzumab
ingredients: [trastuzumab]
route: injection
class: Antibody against HER2
category: cancer
otherNames: []
brands: [Herceptin, Herzuma, Ogivri, Kanjinti, Trazimera, Ontruzant, Hercessi]
setId: ae71c003-883a-4cd8-ad50-e8cc9a54e971
boxedWarning: It can cause heart failure, so your heart is scanned regularly. Reactions to the drip and lung damage can be fatal. In pregnancy it can kill the baby.
uses: Treats HER2-positive breast and stomach cancer.
dosage: It is given by drip, weekly or every three weeks, in a dose that goes by your weight.
interactions: Doxorubicin and related chemotherapy add to heart damage, for up to seven months after it.
warnings: Report breathlessness, a cough, swollen ankles or quick weight gain straight away. Tell the nurse about chills or tightness during the drip.
pregnancy: It dries up the fluid around the baby. Use contraception until seven months after the last dose.
breastfeeding: It has not been measured in milk, and stays in the body for months.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [heart_failure, heart_disease, copd]
