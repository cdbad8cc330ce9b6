name: Ethinyl estradiol with norgestrel
ingredients: [ethinyl estradiol, norgestrel]
route: oral
class: Combined contraceptive pill
category: womens_health
otherNames: [ethinylestradiol with norgestrel]
brands: [Cryselle, Low-Ogestrel, Lo/Ovral, Elinest, Turqoz, Ogestrel, Ovral]
setId: null
uses: A two-hormone pill for preventing pregnancy.
dosage: Work through the pack in order, taking a tablet at the same hour each day. The leaflet explains how to start and what to do after a missed pill, vomiting or diarrhoea.
interactions: Rifampicin, St John's wort and epilepsy medicines such as carbamazepine or phenytoin can lead to an unplanned pregnancy. It weakens lamotrigine and clashes with some hepatitis C and HIV treatments.
warnings: It is not for smokers over 35, or anyone with past clots, migraine with aura, breast cancer, liver disease or uncontrolled blood pressure. A swollen leg, chest pain or stroke signs need an ambulance.
pregnancy: Not for use once you are pregnant, though early exposure to pills of this kind has not been tied to birth defects.
breastfeeding: Pills with oestrogen can lessen milk and raise the risk of clots soon after birth.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer, diabetes]
