name: Cefazolin
ingredients: [cefazolin]
route: injection
class: Cephalosporin antibiotic
category: infections
otherNames: [cephazolin]
brands: [Ancef, Kefzol]
setId: 1dc9de56-e259-4546-a1db-23119a8a088e
uses: Treats serious bacterial infections and prevents infection during surgery.
dosage: For moderate to severe infections, adults receive 500 mg to 1 g every 6 to 8 hours into a vein or muscle. Life-threatening infections need more, and weak kidneys less.
interactions: Probenecid keeps it in the blood longer. Warfarin may need closer checks.
warnings: Tell staff about any allergy to a cephalosporin or penicillin, and call them at once for a rash or tight chest. Report severe diarrhoea, even after going home.
pregnancy: Animal studies showed no harm, and it is routinely given at caesarean births. The label, lacking human trials, limits it to clear need.
breastfeeding: Only very low levels reach the milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
