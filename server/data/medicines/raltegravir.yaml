name: Raltegravir
ingredients: [raltegravir]
route: oral
class: HIV integrase inhibitor
category: infections
otherNames: [RAL, raltegravir potassium]
brands: [Isentress, Isentress HD]
setId: 89a5ec53-d956-4329-8004-0f40f51c88a3
uses: Keeps HIV under control in adults, children and babies, in combination with other HIV medicines.
dosage: Adults take 400 mg twice a day, or in some cases two 600 mg tablets once a day, with or without food. Children are dosed by weight. The chewable tablets and granules are not equal to the coated tablets milligram for milligram.
doseFacts:
  - { label: 'Adults, twice a day', value: 400 mg }
interactions: Antacids containing aluminium or magnesium block its absorption and should be avoided. Rifampin lowers its level, so the dose has to change.
warnings: A rash with fever, blisters or mouth sores needs emergency care. Report muscle pain or signs of infection soon after starting. Missed doses let the virus become resistant.
pregnancy: A pregnancy registry shows no increase in birth defects, and treatment protects the baby from HIV.
breastfeeding: HIV can pass through milk, and the US label advises against breastfeeding. Plan feeding with your HIV team.
pregnancyRisk: low
breastfeedingRisk: caution
