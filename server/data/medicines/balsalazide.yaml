name: Balsalazide
ingredients: [balsalazide]
route: oral
class: Bowel anti-inflammatory
category: stomach
otherNames: []
brands: [Colazal, Colazide, Giazo]
setId: 029833fa-ec5c-6a39-e063-6294a90aa063
uses: Calms mild to moderate flares of ulcerative colitis, from the age of five.
dosage: Adults take three 750 mg capsules three times a day, for 8 to 12 weeks. They can be opened onto apple sauce. Drink plenty.
doseFacts:
  - { label: Adults, value: 2.25 g }
  - { label: How often, value: 3 times a day }
interactions: Anti-inflammatory painkillers add to the strain on the kidneys. With azathioprine or mercaptopurine, blood counts need watching.
warnings: Do not take it if aspirin or mesalamine gives you an allergic reaction. Suddenly worse cramps and bloody diarrhoea can be the medicine and not the colitis. A blistering rash needs urgent care, and kidney tests are needed from time to time.
pregnancy: It turns into mesalamine, which is commonly continued through pregnancy.
breastfeeding: A little mesalamine enters milk, and occasionally gives a baby diarrhoea.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
