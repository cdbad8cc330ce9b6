name: Danazol
ingredients: [danazol]
route: oral
class: Synthetic male-type hormone
category: womens_health
otherNames: []
brands: [Danocrine, Danol]
setId: 55ad6325-16f6-4f0c-a1dc-734847052d0b
boxedWarning: It must not be used in pregnancy. It can cause fatal clots and strokes, liver tumours with long use, and raised pressure inside the skull.
uses: Treats endometriosis and prevents attacks of hereditary angioedema.
dosage: Mild endometriosis starts at 200 to 400 mg a day and more severe disease at 800 mg, in two doses. Angioedema starts at 200 mg two or three times a day and is then reduced.
interactions: It strengthens warfarin and raises carbamazepine, ciclosporin and tacrolimus levels. With simvastatin or lovastatin it can cause muscle breakdown.
warnings: It is not for anyone with a past clot, porphyria, unexplained vaginal bleeding, or serious heart, liver or kidney disease. Get emergency care for a swollen leg, chest pain, or a bad headache with changes in sight. Report yellow skin, or a deepening voice, which may be permanent.
pregnancy: It can masculinise a female baby. Use non-hormonal contraception, and call your prescriber before the next dose if you might be pregnant.
breastfeeding: It must not be taken while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [blood_clots, stroke, liver_disease, kidney_disease, heart_failure]
