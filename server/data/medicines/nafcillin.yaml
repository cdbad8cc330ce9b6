name: Nafcillin
ingredients: [nafcillin]
route: injection
class: Penicillin antibiotic
category: infections
otherNames: []
brands: [Unipen, Nallpen]
setId: 0556378a-b794-4235-ba09-ebdc295e9092
uses: Treats serious staphylococcal infections, such as those of the blood, bones or heart valves.
dosage: Adults usually have 500 mg by slow drip every 4 hours, or 1 g for severe infections. Severe cases are treated for at least 14 days.
doseFacts:
  - { label: Adult dose, value: 500 mg–1 g }
  - { label: Every, value: 4 h }
interactions: It can weaken warfarin for weeks afterwards and lowers ciclosporin levels. Tetracyclines may work against it.
warnings: It must not be given after a serious penicillin allergy. Tell the nurse at once about wheezing, a rash or pain at the drip, and report severe diarrhoea or blood in the urine.
pregnancy: Penicillins have long been used in pregnancy without evidence of harm.
breastfeeding: Small amounts enter milk and may loosen a baby's stools.
pregnancyRisk: low
breastfeedingRisk: low
