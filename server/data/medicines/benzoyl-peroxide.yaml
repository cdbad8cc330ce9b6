name: Benzoyl peroxide
ingredients: [benzoyl peroxide]
route: topical
class: Acne and rosacea treatment
category: skin
otherNames: [BPO]
brands: [PanOxyl, Acnecide, Benzac, Epsolay, Brevoxyl, BenzePrO, AcneFree, Persa-Gel, Benzefoam]
setId: e911466f-55d3-4b35-a2ae-59fd562e6a5b
isOverTheCounter: true
uses: Clears inflamed spots. This label is for a prescription rosacea cream; gels and washes for acne are sold over the counter.
dosage: Spread a pea-sized amount of the cream thinly on each part of a clean, dry face once a day, avoiding eyes and lips. Wash your hands after. For acne products, follow the pack.
interactions: Retinoids and other peeling treatments add to dryness and irritation.
warnings: Redness and peeling are common, and skin burns more easily in the sun. It bleaches hair and fabric. Hives, facial swelling or a tight throat is an emergency.
pregnancy: The skin breaks it down, so it is not expected to reach the baby.
breastfeeding: Little if any should enter milk. Keep treated skin from touching the baby.
pregnancyRisk: low
breastfeedingRisk: low
