name: Chlorzoxazone
ingredients: [chlorzoxazone]
route: oral
class: Muscle relaxant
category: pain
otherNames: []
brands: [Lorzone, Parafon Forte DSC]
setId: 6c77ca6b-fda6-43ab-8179-3e0bde6aa65f
uses: Eases short-lived, painful muscle spasm, together with rest and physiotherapy.
dosage: Adults take one tablet three or four times a day. A dose can go up to 750 mg, and comes down as the pain improves.
interactions: Opioids, sleeping tablets and other sedatives add to the drowsiness.
warnings: It rarely causes fatal liver damage. See a doctor at once, before any further dose, for fever, rash, nausea, dark urine or yellow skin.
pregnancy: It has not been shown to be safe for the baby.
breastfeeding: No one has measured it in milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol adds to both the sleepiness and the load on the liver.
cautionWith: [liver_disease]
