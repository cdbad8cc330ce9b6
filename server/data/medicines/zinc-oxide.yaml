name: Zinc oxide
ingredients: [zinc oxide]
route: topical
class: Barrier cream
category: skin
otherNames: [zinc oxide paste, nappy rash cream, diaper rash cream]
brands: [Desitin, Boudreaux's Butt Paste, Balmex, Triple Paste]
setId: 66771beb-9c14-48a8-a850-000e4cd73a90
isOverTheCounter: true
uses: Treats and prevents nappy rash by sealing wetness away from the skin.
dosage: Clean the area, let it dry, and spread the paste on generously at each change, especially at bedtime.
interactions: It does not affect medicines taken by mouth, but it can stop other creams reaching the skin if put on first.
warnings: Keep it out of the eyes. See a doctor if the rash worsens, lasts more than 7 days or keeps coming back.
pregnancy: It stays on the surface of the skin and is safe to use.
breastfeeding: It poses no risk to milk; wipe it off the nipples before feeding.
pregnancyRisk: low
breastfeedingRisk: low
