name: Buprenorphine
ingredients: [buprenorphine]
route: oral
class: Opioid dependence treatment
category: mental_health
otherNames: [buprenorphine sublingual]
brands: [Subutex, Espranor, Temgesic, Belbuca, Sublocade, Brixadi, Buvidal, Buprenex]
setId: 1bf8b35a-b769-465c-a2f8-099868dfcd2f
uses: Prevents withdrawal and cravings in opioid dependence. Much weaker products are used for pain.
dosage: For dependence, the first dose waits until withdrawal has clearly begun. Most people then settle on 4 to 24 mg once a day, dissolved whole under the tongue. These figures do not apply to pain products or to Espranor. Nor do they apply to the long-acting injections.
interactions: Benzodiazepines, sleeping tablets and gabapentinoids can stop breathing with it. Taken too soon after another opioid, it triggers withdrawal. Azole antifungals and ritonavir raise its level.
warnings: 'One tablet can kill a child, so lock it away, and keep naloxone at home. Report yellow skin. It can decay teeth: rinse with water once it has dissolved.'
pregnancy: Treatment is normally continued, as relapse is the greater danger. The newborn is watched for withdrawal, which can be treated.
breastfeeding: Levels in milk are low and studies found no harm. Watch for unusual sleepiness or laboured breathing.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Drinking on it can lead to coma and death.
cautionWith: [liver_disease, copd]
