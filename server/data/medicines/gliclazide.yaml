name: Gliclazide
ingredients: [gliclazide]
route: oral
class: Sulfonylurea for blood sugar
category: diabetes
otherNames: []
brands: [Diamicron, Diamicron MR, Zicron, Glydex, Dacadis MR, Glizid, Glyade, Reclide]
setId: null
uses: Lowers blood sugar in type 2 diabetes by prompting the pancreas to release insulin.
dosage: Take it with breakfast, and again with the evening meal if your prescription says so. Standard and modified-release tablets are not equal strength for strength, so check which you have.
interactions: Miconazole mouth gel must not be used with it. Fluconazole, clarithromycin, quinolones and other diabetes medicines also make lows more likely, and beta blockers can hide them.
warnings: 'Sweating, shaking or confusion may mean low blood sugar: have a sugary drink at once, and call an ambulance for anyone who cannot swallow. Do not skip meals. It is unsuitable in severe kidney or liver disease.'
pregnancy: It is normally replaced by insulin or metformin, so contact your diabetes team promptly.
breastfeeding: It could lower a baby's blood sugar; get advice before feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol can trigger a low and mask its signs.
cautionWith: [kidney_disease, liver_disease]
