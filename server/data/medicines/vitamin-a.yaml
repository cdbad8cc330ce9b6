name: Vitamin A
ingredients: [vitamin a]
route: oral
class: Vitamin supplement
category: supplements
otherNames: [retinol, retinyl palmitate, vitamin A palmitate]
brands: []
setId: null
isOverTheCounter: true
uses: Prevents and treats a lack of vitamin A, which causes night blindness and lowers resistance to infection.
dosage: Keep to the amount on the pack, counting what is in multivitamins and cod liver oil. High-dose capsules should be given only by a health worker.
interactions: With isotretinoin, acitretin or tretinoin capsules it adds up to poisoning. High doses with tetracyclines can raise pressure in the skull, and orlistat reduces its absorption.
warnings: The body stores it, so excess builds up and damages the liver and bones. Severe headache, vomiting, blurred sight or peeling skin needs medical care.
pregnancy: Too much causes birth defects. Avoid supplements containing retinol unless they are prescribed for a deficiency.
breastfeeding: Normal dietary amounts are safe and needed; take high doses only on advice.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Heavy drinking adds to the risk of liver damage.
cautionWith: [liver_disease]
