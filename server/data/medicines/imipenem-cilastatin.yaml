name: Imipenem with cilastatin
ingredients: [cilastatin, imipenem]
route: injection
class: Carbapenem antibiotic
category: infections
otherNames: []
brands: [Primaxin, Tienam]
setId: 46f54df9-5afe-430c-aa19-0d84c2044b0b
uses: Treats serious bacterial infections in hospital, such as those of the lungs, urinary tract and abdomen.
dosage: It is given by drip several times a day, in a dose that depends on the infection and the kidneys. Our copy of the label has no dosing section.
interactions: It makes valproate levels collapse, which can bring on seizures. Seizures have also followed its use with ganciclovir.
warnings: Tell the team about any allergy to penicillins or cephalosporins. Twitching, confusion or a seizure is likelier with kidney or brain disease. Report severe diarrhoea.
pregnancy: It is kept for serious infections, as human data are few.
breastfeeding: Little is known, though not much is expected to reach the baby.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [epilepsy, kidney_disease]
