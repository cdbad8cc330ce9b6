name: Vinblastine
ingredients: [vinblastine]
route: injection
class: Vinca chemotherapy
category: cancer
otherNames: [vinblastine sulfate]
brands: [Velban, Velbe]
setId: f073b58e-56d6-4c8d-a2ce-b37719402d77
boxedWarning: It may be given only into a vein, by experienced staff; by any other route it can be fatal. Leakage from the vein damages the surrounding tissue.
uses: Treats Hodgkin and other lymphomas, testicular cancer, Kaposi's sarcoma and some other cancers.
dosage: It is given no more than once a week. The label starts adults on 3.7 mg per square metre of body surface, with later doses set by the white cell count and your treatment plan.
interactions: Erythromycin, itraconazole and ritonavir can make its side effects earlier and worse. It can lower phenytoin levels and allow seizures.
warnings: White cells fall after each dose, so a fever or sore throat is an emergency, and it is not given during a bacterial infection. Speak up at once if the drip stings. Report numbness, severe constipation or breathlessness.
pregnancy: It can harm an unborn baby. Use contraception, and tell your cancer team if you conceive.
breastfeeding: Breastfeeding should wait until treatment is over.
pregnancyRisk: avoid
breastfeedingRisk: avoid
isWeekly: true
cautionWith: [liver_disease]
