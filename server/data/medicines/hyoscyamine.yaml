name: Hyoscyamine
ingredients: [hyoscyamine]
route: oral
class: Antispasmodic
category: stomach
otherNames: []
brands: [Levsin, Levbid, Anaspaz, NuLev, Oscimin, Symax, Hyosyne, Ed-Spaz]
setId: c1c89510-6381-466f-be1a-6b104a335b56
uses: Relaxes cramps of the gut and bladder.
dosage: From age 12, take 1 to 2 ordinary tablets three or four times a day, before meals and at bedtime. The limit is 12 tablets in 24 hours. Slow-release tablets are stronger and are taken far less often.
interactions: Other drying medicines and opioids add to constipation. Potassium tablets are likelier to ulcerate the gut, and antacids reduce its absorption.
warnings: It stops you sweating, so hot weather can cause heatstroke. Sight may blur. It is ruled out by glaucoma, myasthenia gravis, severe colitis or a blocked bowel or bladder.
pregnancy: It crosses the placenta, and its effects are unstudied.
breastfeeding: It enters milk, and the label says not to use it while nursing.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [heart_disease, heart_failure]
