name: Phytonadione
ingredients: [vitamin k1]
route: oral
class: Vitamin K for clotting
category: blood
otherNames: [vitamin K, vitamin K1, phytomenadione, phylloquinone]
brands: [Mephyton]
setId: 66ada4f8-c5a9-49f1-848f-e172416892a1
uses: Restores clotting when warfarin has acted too strongly or the body is short of vitamin K.
dosage: To reverse warfarin, adults usually take 2.5 to 10 mg, and sometimes up to 25 mg, as the clinic directs. The INR is checked again before any further dose.
interactions: It cancels warfarin, and a large dose can block it for days. It does not reverse heparin or the newer blood thinners. Orlistat and colestyramine reduce its absorption.
warnings: It takes hours to work, so serious bleeding needs an ambulance instead. Once warfarin is reversed, your original risk of clots returns.
pregnancy: Studies have shown no clear harm, while a shortage endangers both mother and baby.
breastfeeding: It is naturally present in milk, but this does not replace the baby's own vitamin K dose.
pregnancyRisk: low
breastfeedingRisk: low
