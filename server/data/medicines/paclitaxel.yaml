name: Paclitaxel
ingredients: [paclitaxel]
route: injection
class: Taxane chemotherapy
category: cancer
otherNames: []
brands: [Taxol]
setId: a1eb16b4-285b-4e81-9c4e-1244d4a52af8
boxedWarning: It can cause a fatal allergic reaction, so preventive medicines are given first. It also lowers white cells, and is withheld when they are too few.
uses: Treats ovarian, breast and lung cancer, and Kaposi's sarcoma.
dosage: It is given by drip in a dose that goes by body size, after a steroid and antihistamines.
interactions: Clopidogrel, gemfibrozil, azole antifungals and ritonavir raise its level. Rifampin and carbamazepine lower it.
warnings: Say at once if you flush or feel breathless during the drip. A fever afterwards is an emergency. Report numb or burning hands and feet. A past reaction to it, or to the castor oil that it is mixed with, rules it out.
pregnancy: It can harm an unborn baby, so avoid conceiving.
breastfeeding: Breastfeeding has to pause for the whole course.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: The drip itself contains alcohol.
cautionWith: [liver_disease, weak_immune_system, heart_disease]
