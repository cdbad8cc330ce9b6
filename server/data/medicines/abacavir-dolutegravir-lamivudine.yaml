name: Abacavir, dolutegravir and lamivudine
ingredients: [abacavir, dolutegravir, lamivudine]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Triumeq]
setId: 2997739a-aa91-42aa-a206-a70e2db7b84f
boxedWarning: Abacavir can cause a fatal allergic reaction, so a gene test (HLA-B*5701) comes first, and anyone who has reacted must never take it again. Hepatitis B can flare if the tablet is stopped.
uses: Treats HIV with a single daily tablet.
dosage: Adults, and children from 25 kg, take one tablet a day with or without food. The children's dispersible tablets are not equivalent.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: Dofetilide must not be taken with it. Antacids, iron and calcium block it unless spaced apart. Rifampin and carbamazepine lower it, and it raises metformin.
warnings: 'Fever, rash, vomiting, aching or breathlessness, especially two together, may be the allergy: call your team before the next dose. Report yellow skin or chest pain. It is not for anyone whose liver disease is more than mild.'
pregnancy: Large studies of dolutegravir found no excess of spinal defects.
breastfeeding: All three medicines enter milk, as HIV can; plan feeding with your team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease, heart_disease]
