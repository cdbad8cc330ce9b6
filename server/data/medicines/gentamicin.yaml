name: Gentamicin
ingredients: [gentamicin]
route: injection
class: Aminoglycoside antibiotic
category: infections
otherNames: [gentamycin]
brands: [Garamycin, Cidomycin, Genticin]
setId: 977180b3-a222-4282-d485-4a3217674305
boxedWarning: It can damage the kidneys and permanently harm hearing and balance, particularly with high doses, long courses or existing kidney disease. Close monitoring is needed, and it can harm an unborn baby.
uses: Treats serious bacterial infections, including sepsis and infections of the kidneys, abdomen and lungs.
dosage: It is injected into a vein or muscle. The label's adult dose is 3 mg per kg a day in three parts, or up to 5 mg per kg a day when life is at risk. Hospitals often use their own once-daily schedule, guided by blood levels.
interactions: Furosemide, vancomycin, cisplatin, amphotericin and other aminoglycosides add to ear or kidney damage. It prolongs the muscle relaxants used in surgery.
warnings: Tell staff straight away about ringing ears, muffled hearing, unsteadiness or passing less urine. It can worsen myasthenia gravis.
pregnancy: Antibiotics of this kind have caused deafness in unborn babies, so it is given only when a serious infection requires it.
breastfeeding: Babies absorb very little of it from milk; watch for loose stools or thrush.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [kidney_disease]
