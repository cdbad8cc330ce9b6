name: Oxaliplatin
ingredients: [oxaliplatin]
route: injection
class: Platinum chemotherapy
category: cancer
otherNames: []
brands: [Eloxatin]
setId: a6f89dc3-a594-4b5b-8728-272e20c1ecb5
boxedWarning: A life-threatening allergic reaction can begin within minutes, in any cycle. It is not given to anyone who has reacted to a platinum medicine.
uses: Treats bowel cancer, together with fluorouracil and leucovorin.
dosage: It is dripped in over 120 minutes every 2 weeks, dosed by body size. After surgery the course is up to 12 cycles.
interactions: Medicines that prolong the QT interval or harm the kidneys add to its risks. Bleeding is likelier on blood thinners.
warnings: Cold sets off tingling and throat tightness for days, so wrap up. Fever, breathlessness, fainting, confusion or dark urine with muscle pain needs emergency care.
pregnancy: It damages DNA and can harm the baby.
breastfeeding: Do not breastfeed during treatment or for some months after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid ice and cold drinks for a few days after each dose.
cautionWith: [kidney_disease, heart_disease, weak_immune_system]
