name: Lenalidomide
ingredients: [lenalidomide]
route: oral
class: Myeloma medicine
category: cancer
otherNames: []
brands: [Revlimid, Lenalid]
setId: da7b5dda-79ed-4c4a-88aa-52394fdc7c54
boxedWarning: A relative of thalidomide, it can cause grave birth defects, so pregnancy tests and two forms of contraception are required. It also lowers blood counts and causes clots, heart attacks and strokes.
uses: Treats multiple myeloma and some myelodysplastic syndromes.
dosage: For myeloma it is usually 25 mg a day for 21 days of every 28. After a stem cell transplant, and for myelodysplasia, it is 10 mg a day. Weak kidneys need less.
interactions: Oestrogens and epoetin add to the clot risk. Digoxin levels can rise a little.
warnings: Chest pain, a swollen leg, fever, bleeding or a spreading rash is an emergency. Never share the capsules or give blood.
pregnancy: It must never be taken. Call your team immediately if you or your partner may be pregnant.
breastfeeding: Breastfeeding is ruled out during treatment.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [blood_clots, kidney_disease, liver_disease, stroke, heart_disease]
