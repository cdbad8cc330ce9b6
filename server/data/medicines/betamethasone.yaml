name: Betamethasone cream
ingredients: [betamethasone]
route: topical
class: Strong steroid for skin
category: skin
otherNames: [betamethasone valerate, betamethasone dipropionate]
brands: [Betnovate, Diprolene, Diprosone, Luxiq, Sernivo, Valisone, Betacap, Celestone M, Antroquoril]
setId: 0b386ccc-a2d4-4d18-a2d7-e46ff894c674
uses: Calms red, itchy skin in conditions such as eczema and psoriasis.
dosage: Smooth a thin film of the valerate cream or ointment on the affected skin one to three times a day; once or twice is often enough. Dipropionate products are stronger and have their own limits.
interactions: Using other steroids at the same time increases the total that the body absorbs.
warnings: Long use thins the skin. Large areas or airtight dressings let enough through to affect the adrenal glands, especially in children. Keep it off the face and groin unless told otherwise.
pregnancy: Strong steroid creams caused birth defects in animals and human studies are lacking, so it is kept to small areas and short spells.
breastfeeding: Little is likely to reach milk, but this is unmeasured and the label advises care. Do not put it on the nipples.
pregnancyRisk: unknown
breastfeedingRisk: low
