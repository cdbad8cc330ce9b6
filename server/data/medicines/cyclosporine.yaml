name: Cyclosporine
ingredients: [cyclosporine]
route: oral
class: Immune suppressant
category: immune_system
otherNames: [ciclosporin, cyclosporin, cyclosporin A, CsA]
brands: [Neoral, Sandimmune, Gengraf, Capimune, Deximune, Panimun Bioral]
setId: 5baaf78c-90f6-abcf-52c8-814490f3cf9f
boxedWarning: It raises the risk of infection and cancer, and can cause high blood pressure and kidney damage, so it needs specialist care. Its forms are absorbed differently and must not be swapped without supervision.
uses: Prevents rejection of a transplanted organ, and treats severe rheumatoid arthritis and psoriasis.
dosage: It is taken in two doses a day, at steady times. Transplant doses are set by blood levels. Rheumatoid arthritis starts at 2.5 mg per kg a day, with a limit of 4 mg per kg.
interactions: Macrolide antibiotics, azole antifungals and diltiazem raise its level; rifampicin and St John's wort can lower it enough to lose a transplant. It makes statins, colchicine and digoxin build up. Anti-inflammatories add to kidney harm.
warnings: Kidney tests and blood pressure need regular checks. Report fever, less urine, severe headache or a fit urgently. Protect your skin from the sun. For arthritis or psoriasis, it is ruled out by poor kidney function, uncontrolled blood pressure or cancer.
pregnancy: Early birth, small babies and pre-eclampsia are more common, partly from the illness itself. Keep taking it and contact your specialist.
breastfeeding: It enters milk, though no harm has been reported. The capsules also contain alcohol, so discuss it with your team.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Avoid grapefruit and potassium salt substitutes, and keep the same timing with meals.
cautionWith: [kidney_disease, high_blood_pressure, cancer, weak_immune_system, liver_disease]
