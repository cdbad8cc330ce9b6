name: Tretinoin cream
ingredients: [tretinoin]
route: topical
class: Retinoid for acne
category: skin
otherNames: [tretinoin, topical tretinoin, retinoic acid]
brands: [Retin-A, Retin-A Micro, Renova, Atralin, Altreno, Avita, Stieva-A, ReTrieve, Retino-A, Refissa]
setId: d3c528d2-429d-4f37-9ebf-eee8b9fd3050
uses: Clears and prevents acne. Some creams are used to soften fine facial wrinkles.
dosage: From age 12, spread a thin layer over the whole acne-prone area each evening, on clean, dry skin. Avoid the eyes, lips and creases of the nose. Lasting improvement can take more than seven weeks.
interactions: Benzoyl peroxide, salicylic acid, scrubs and alcohol-based toners increase irritation. Tetracyclines and thiazide water tablets add to sun sensitivity.
warnings: Redness, peeling and a brief flare of spots are common early on; ask for advice if the skin blisters or swells. Use sunscreen, and keep it off sunburn and eczema.
pregnancy: Studies of skin use have not shown harm, but retinoids by mouth cause birth defects. Most prescribers pause it as a precaution.
breastfeeding: Very little is absorbed, although the label says it is not known whether any reaches milk. Keep it off the chest and away from the baby's skin.
pregnancyRisk: caution
breastfeedingRisk: low
