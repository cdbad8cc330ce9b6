name: Tobramycin
ingredients: [tobramycin]
route: injection
class: Aminoglycoside antibiotic
category: infections
otherNames: [tobramycin sulfate]
brands: [Nebcin]
setId: a384641c-04e3-4ab5-b152-7408cd07b64d
boxedWarning: It can cause permanent loss of hearing and balance, and kidney damage, most often with high doses, long courses or weak kidneys. Blood levels and kidney function must be monitored. It can harm an unborn baby.
uses: Treats serious bacterial infections of the blood, lungs, urinary tract and elsewhere, including those due to Pseudomonas.
dosage: Adults with normal kidneys usually receive 3 mg per kg a day, divided into doses every 8 hours, or up to 5 mg per kg when life is at risk. Hospitals adjust the dose and timing from blood levels.
interactions: Furosemide and similar water tablets add to the hearing risk. Vancomycin, cisplatin, amphotericin B and other aminoglycosides add to kidney damage, and it prolongs surgical muscle relaxants.
warnings: Tell staff immediately about ringing ears, muffled hearing, dizziness or passing less urine. Mention myasthenia gravis, or any relative who went deaf after an antibiotic.
pregnancy: Related antibiotics have caused permanent deafness in babies, so it is given only for serious infection.
breastfeeding: Very little enters milk and babies barely absorb it, though it may cause loose stools or thrush.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [kidney_disease]
