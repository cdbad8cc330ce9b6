name: Arsenic trioxide
ingredients: [arsenic trioxide]
route: injection
class: Leukaemia medicine
category: cancer
otherNames: [ATO]
brands: [Trisenox]
setId: 2a999752-f350-4eff-97e7-e7106dfa85b5
boxedWarning: It can cause differentiation syndrome (fever, breathlessness and fluid build-up), dangerous heart rhythms and serious brain disturbance. Each can be fatal without quick treatment.
uses: Treats acute promyelocytic leukaemia, often together with tretinoin.
dosage: The cancer team gives 0.15 mg per kg by drip each day until the marrow clears, for at most 60 days. Further cycles follow.
interactions: Medicines that lengthen the heart's QT interval, such as ondansetron, clarithromycin and amiodarone, add to the rhythm risk. So do water tablets that lower potassium or magnesium.
warnings: Tell your team immediately about fever, sudden weight gain, breathlessness, fainting, confusion or unsteadiness. You will have frequent heart tracings and liver tests.
pregnancy: It can harm or kill an unborn baby. Both women and men need contraception during and after treatment.
breastfeeding: Arsenic enters milk. Do not breastfeed until 2 weeks after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, heart_failure, liver_disease]
