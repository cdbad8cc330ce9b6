name: Calcium acetate
ingredients: [calcium acetate]
route: oral
class: Phosphate binder
category: urinary
otherNames: []
brands: [PhosLo, Phosex, Renacet, Phoslyra, Calphron]
setId: 2072d9f4-abb1-4699-bde5-6041dd79cad5
uses: Lowers blood phosphate in kidney failure by trapping it in food.
dosage: Adults on dialysis start with 2 capsules at each meal. Blood tests guide the dose, and most end up on 3 or 4.
doseFacts:
  - { label: Usual start, value: 2 capsules }
  - { label: Taken, value: With each meal }
interactions: It binds tetracycline and quinolone antibiotics, so take important medicines an hour before it or three hours after. High calcium makes digoxin more toxic. Other calcium products add to the load.
warnings: It must not be taken when blood calcium is high. Nausea, constipation or confusion can be the first sign of that.
pregnancy: Calcium levels need closer checks, since a high level can affect the baby.
breastfeeding: Calcium is a normal part of milk, and harm is not expected while your level is normal.
pregnancyRisk: caution
breastfeedingRisk: low
