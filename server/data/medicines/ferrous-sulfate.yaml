name: Ferrous sulfate
ingredients: [ferrous sulfate]
route: oral
class: Iron supplement
category: supplements
otherNames: [iron, iron tablets, ferrous sulphate, iron sulfate, FeSO4]
brands: [Feosol, Slow Fe, Fer-In-Sol, FeroSul, Ferrograd, Feospan, Ferro-Gradumet]
setId: null
isOverTheCounter: true
uses: Treats and prevents anaemia caused by too little iron, such as after heavy periods or during pregnancy.
dosage: Strengths differ widely, so follow your pack or prescription. Iron is absorbed best on an empty stomach, but can be taken after food if it makes you feel sick.
interactions: Iron stops levothyroxine, levodopa, dolutegravir, bone medicines such as alendronate, and tetracycline or quinolone antibiotics being absorbed properly. Antacids and calcium block the iron. Ask a pharmacist how many hours to leave between them.
warnings: 'An overdose can kill a young child: lock it away, and get emergency help if any is swallowed, even if the child seems well. Constipation and dark stools are common. Do not take it if you have iron overload (haemochromatosis).'
pregnancy: Routinely used in pregnancy when iron is low.
breastfeeding: Suitable while breastfeeding; it barely changes the iron in milk.
pregnancyRisk: low
breastfeedingRisk: low
food: Tea, coffee, milk and eggs cut the amount absorbed, so keep them a couple of hours from your dose.
cautionWith: [stomach_ulcer]
