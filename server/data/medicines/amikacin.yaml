name: Amikacin
ingredients: [amikacin]
route: injection
class: Aminoglycoside antibiotic
category: infections
otherNames: []
brands: [Amikin, Mikacin]
setId: 0b56f6df-a05d-4520-8bf0-d7cefe20f6ad
boxedWarning: It can permanently damage hearing and balance, harm the kidneys and weaken the breathing muscles. The risk grows with kidney disease, high doses and long courses.
uses: Treats serious bacterial infections, usually in hospital.
dosage: With healthy kidneys the dose is 15 mg per kg a day, split into two or three injections and capped at 1.5 g daily. Blood levels guide any change.
interactions: Furosemide, vancomycin, cisplatin, amphotericin and other aminoglycosides add to ear or kidney damage. Anaesthetists need to know you have had it.
warnings: Tell staff straight away about ringing ears, muffled hearing, dizziness or passing less urine. It can worsen myasthenia gravis.
pregnancy: It crosses the placenta, and a related antibiotic has caused deafness in babies. It is kept for infections with no safer option.
breastfeeding: Information is limited; the hospital team will advise on feeding.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
