name: Doxorubicin
ingredients: [doxorubicin]
route: injection
class: Anthracycline chemotherapy
category: cancer
otherNames: []
brands: [Adriamycin]
setId: ae80bd3a-b99a-4e01-a444-b9d05687f00e
boxedWarning: It can weaken the heart, even years later, and the risk grows with the lifetime dose. It also lowers blood counts severely, burns tissue if it leaks, and can cause leukaemia.
uses: Treats breast cancer, leukaemias, lymphomas and many other cancers.
dosage: It goes into a vein every 21 to 28 days, dosed by body size. Your team keeps count of the total.
interactions: Trastuzumab adds to heart damage. Verapamil, cyclosporine and azole antifungals raise its level, and phenytoin or St John's wort lowers it.
warnings: Tell the nurse immediately if the drip stings. Fever, breathlessness or swollen ankles needs urgent care. Red urine for a day or two is only the dye of the medicine. A badly weakened heart, a recent heart attack, severe liver disease or blood counts that stay very low rule it out.
pregnancy: It can harm the baby, above all in the first three months.
breastfeeding: Wait ten days after the final dose before breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_failure, heart_disease, liver_disease, weak_immune_system]
