name: Ceftriaxone
ingredients: [ceftriaxone]
route: injection
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Rocephin, Monocef]
setId: 5cd2d96f-83e5-4326-ae87-d0ede4ba493a
uses: Treats serious bacterial infections such as pneumonia, meningitis, sepsis and kidney infection.
dosage: Adults usually receive 1 to 2 g a day, in one dose or two, and never over 4 g. Children's doses go by weight and the kind of infection.
doseFacts:
  - { label: Adult daily dose, value: 1–2 g }
  - { label: Daily limit, value: 4 g }
interactions: It must not run in a drip together with calcium, with which it forms crystals; this has killed newborns. It may increase the effect of warfarin.
warnings: It must not be given if a penicillin or cephalosporin has ever caused you anaphylaxis, so tell staff of any reaction. Report confusion, unusual pallor, pain under the right ribs or bad diarrhoea.
pregnancy: No harm appeared in animal studies, and it is widely used for serious infections in pregnancy. The label is more cautious, since controlled human studies are missing.
breastfeeding: A small amount enters milk and may loosen the baby's stools.
pregnancyRisk: low
breastfeedingRisk: low
