name: Metaxalone
ingredients: [metaxalone]
route: oral
class: Muscle relaxant
category: pain
otherNames: []
brands: [Skelaxin, Metaxall]
setId: 98713a2b-6666-44ea-9966-54e78041d27a
uses: Eases painful strains and muscle spasm, along with rest and physiotherapy.
dosage: From age 13, the dose is 800 mg three or four times a day. The 640 mg tablets are a different product and cannot be swapped by strength.
doseFacts:
  - { label: Age 13 and over, value: 800 mg }
interactions: With antidepressants, tramadol or triptans it can cause serotonin poisoning. Opioids and sedatives add to the drowsiness.
warnings: Do not drive until you know how it affects you. Agitation with sweating and twitching is an emergency. It is ruled out by severe liver or kidney disease and some anaemias.
pregnancy: Despite decades of use there are no human studies; rats were unharmed.
breastfeeding: Nothing has been published on it in milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol increases the sedation.
cautionWith: [liver_disease, kidney_disease]
