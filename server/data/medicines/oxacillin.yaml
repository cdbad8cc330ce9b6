name: Oxacillin
ingredients: [oxacillin]
route: injection
class: Penicillin antibiotic
category: infections
otherNames: [oxacillin sodium]
brands: [Bactocill, Prostaphlin]
setId: 152758c0-d225-4761-abeb-3f1cb0190806
uses: Treats staphylococcal infections that resist ordinary penicillin.
dosage: Adults receive 250 to 500 mg into a vein every 4 to 6 hours, or 1 gram for a severe infection, which is treated for at least 14 days. Children's doses go by weight.
interactions: Tetracycline antibiotics can blunt it, and probenecid keeps it in the blood longer.
warnings: Tell staff about any penicillin allergy beforehand, and call them at once for wheezing, swelling or a rash. Report a sore vein, yellow skin, or watery or bloody diarrhoea, even weeks later.
pregnancy: Long experience with penicillins has shown no harm to the baby.
breastfeeding: Small amounts reach the milk and may give the baby loose stools or thrush.
pregnancyRisk: low
breastfeedingRisk: low
