name: Magnesium oxide
ingredients: [magnesium oxide]
route: oral
class: Magnesium supplement
category: supplements
otherNames: [magnesium, magnesium supplement, magnesium salts]
brands: [Mag-Ox, Uro-Mag, MagOx 400]
setId: null
isOverTheCounter: true
uses: Tops up magnesium when diet, illness or other medicines have left it low.
dosage: Take the amount on your prescription or pack, with food to lessen stomach upset. Different magnesium salts are not equal tablet for tablet.
interactions: Take it several hours apart from quinolone and tetracycline antibiotics, bone medicines such as alendronate, levothyroxine and HIV medicines such as dolutegravir.
warnings: Loose stools are the usual sign of too much. Ask a doctor first if your kidneys are weak, and get urgent care for marked drowsiness, muscle weakness or a slow pulse.
pregnancy: Ordinary supplement amounts are considered acceptable.
breastfeeding: It makes little difference to the magnesium in your milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
