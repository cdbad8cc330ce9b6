name: Chloramphenicol eye drops
ingredients: [chloramphenicol]
route: ophthalmic
class: Antibiotic eye drops
category: eyes_and_ears
otherNames: [chloramphenicol eye ointment]
brands: [Optrex Infected Eye, Golden Eye Antibiotic, Brochlor, Chlorsig]
setId: null
uses: Treats bacterial conjunctivitis.
dosage: Follow the pack or prescription; the drops go in often at first and less as the eye clears. Leave contact lenses out throughout.
interactions: Check with a pharmacist if you take anything that suppresses the bone marrow, such as chemotherapy or methotrexate.
warnings: Eye pain, changed vision or dislike of light needs same-day care, and no improvement in two days needs a review. Avoid it if you or a relative has had bone marrow failure.
pregnancy: Little is absorbed, but use it only on a clinician's advice.
breastfeeding: Evidence is sparse; a pharmacist or doctor may suggest another drop.
pregnancyRisk: unknown
breastfeedingRisk: unknown
