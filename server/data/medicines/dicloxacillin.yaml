name: Dicloxacillin
ingredients: [dicloxacillin]
route: oral
class: Penicillin antibiotic
category: infections
otherNames: []
brands: [Dynapen, Dycill, Pathocil]
setId: 24e821aa-85b8-4f5a-aa13-83ff132952ca
uses: Treats staphylococcal infections that resist ordinary penicillin, often of the skin or breast.
dosage: The label gives adults 125 mg every 6 hours, or 250 mg for severe infection; prescribers often use more. Take it upright with a glass of water, and not just before bed.
interactions: It can weaken warfarin, so clotting tests are needed. Tetracyclines may work against it, and probenecid raises its level.
warnings: Do not take it with a penicillin allergy. Swelling or wheezing is an emergency. Report painful swallowing or severe diarrhoea.
pregnancy: Experience with penicillins in pregnancy has not shown harm.
breastfeeding: It is a standard treatment for mastitis, and little enters milk.
pregnancyRisk: low
breastfeedingRisk: low
food: Take it on an empty stomach, 1 hour before or 2 hours after eating.
