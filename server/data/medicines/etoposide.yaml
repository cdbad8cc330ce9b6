name: Etoposide
ingredients: [etoposide]
route: oral
class: Chemotherapy medicine
category: cancer
otherNames: [VP-16]
brands: [VePesid, Toposar, Etopophos]
setId: 2a40f3ed-4a36-4616-af6c-b616140fd5ee
boxedWarning: It can severely suppress the bone marrow, leading to infection or bleeding, and must be supervised by a doctor experienced in chemotherapy.
uses: Treats small cell lung cancer together with other chemotherapy. As a drip it is also used for testicular cancer.
dosage: The dose is worked out from your body size and taken for a few days, with courses repeated every 3 to 4 weeks. Keep the capsules in the fridge and wear gloves to handle them.
interactions: Ciclosporin raises its level, and it can strengthen warfarin. Other chemotherapy adds to the fall in blood counts. Ask before having any vaccine.
warnings: Blood counts are checked before every course. A fever, chills, bleeding or unexplained bruises mean ringing your cancer team immediately. Sickness and hair loss are common.
pregnancy: It can seriously harm an unborn baby, so effective contraception is needed.
breastfeeding: Do not breastfeed during a course or for a week after it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease, weak_immune_system]
