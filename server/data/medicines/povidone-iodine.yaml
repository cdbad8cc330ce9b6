name: Povidone-iodine
ingredients: [povidone-iodine]
route: topical
class: Skin antiseptic
category: skin
otherNames: [PVP-I, iodopovidone, polyvidone iodine]
brands: [Betadine, Videne, Inadine, Isodine, Wokadine]
setId: 313416b8-60b2-4a77-9b56-5c507aae9072
isOverTheCounter: true
uses: Kills germs on the skin, for example before a procedure.
dosage: Clean the skin first, then wipe the antiseptic over the area and let it dry.
interactions: Occasional use does not affect other medicines. Frequent use on large areas can add to lithium's effect on the thyroid.
warnings: Keep it out of the eyes, and do not use it if iodine antiseptics have caused an allergy. Deep cuts, punctures and serious burns need a doctor instead.
pregnancy: A single use is not a concern, but repeated use lets enough iodine through to affect the baby's thyroid.
breastfeeding: Iodine concentrates in milk, so avoid regular use and keep it off the breasts.
pregnancyRisk: caution
breastfeedingRisk: caution
