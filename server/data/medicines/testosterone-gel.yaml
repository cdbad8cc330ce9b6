name: Testosterone gel or solution
ingredients: [testosterone]
route: transdermal
class: Male hormone replacement
category: hormones
otherNames: [topical testosterone, testosterone gel]
brands: [AndroGel, Testogel, Testim, Axiron, Fortesta, Tostran, Vogelxo, Androderm, Natesto]
setId: ca5d4865-356b-45e7-b603-fe299e450abc
boxedWarning: Children who touched treated skin have developed early puberty and enlarged genitals. Wash your hands after applying it, cover the area, and wash it before skin contact with anyone.
uses: Restores testosterone through the skin in men with a proven deficiency.
dosage: Each gel has its own dose and place on the body, so follow the leaflet for yours. These figures are only for the underarm solution, which starts at 60 mg each morning, as one 30 mg pump to each clean, dry armpit, and is adjusted between 30 and 120 mg. Patches and the nasal gel differ again.
interactions: Warfarin users need more frequent INR tests, and diabetes doses may have to fall. With corticosteroids, ankle swelling is more likely.
warnings: Red cell count, blood pressure and the prostate need regular checks, and prostate or breast cancer rules it out. Get emergency care for signs of a clot, heart attack or stroke. It is flammable until dry.
pregnancy: It can masculinise a female baby. Pregnant women must not use it or touch a partner's treated skin.
breastfeeding: Breastfeeding women must not use it, and babies should be kept from treated skin.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [high_blood_pressure, heart_failure, blood_clots, liver_disease, cancer]
