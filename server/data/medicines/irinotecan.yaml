name: Irinotecan
ingredients: [irinotecan]
route: injection
class: Chemotherapy medicine
category: cancer
otherNames: [CPT-11]
brands: [Camptosar, Campto]
setId: 7a30d551-9ea7-47ea-9073-f541bff457a3
boxedWarning: It can cause diarrhoea during the drip or days later, and the later kind can be life-threatening unless treated promptly. It can also severely suppress the bone marrow.
uses: Treats bowel cancer that has spread, often with fluorouracil.
dosage: It is given as a drip over 90 minutes, weekly or every two or three weeks. The dose depends on your body size, blood counts and side effects.
interactions: Carbamazepine, phenytoin, rifampicin and St John's wort make it less effective. Ketoconazole, clarithromycin, ritonavir, atazanavir and gemfibrozil make it more toxic. Check before using laxatives.
warnings: Start the loperamide you were given at the first loose stool and ring your cancer team. Fever, dehydration or new breathlessness needs emergency care.
pregnancy: It can harm an unborn baby. Both partners need contraception during treatment and for some months after.
breastfeeding: It enters milk, so do not breastfeed until a week after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Grapefruit can raise its level.
cautionWith: [liver_disease, weak_immune_system]
