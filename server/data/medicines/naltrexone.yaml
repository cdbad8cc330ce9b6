name: Naltrexone
ingredients: [naltrexone]
route: oral
class: Opioid blocker for dependence
category: mental_health
otherNames: []
brands: [ReVia, Vivitrol, Nalorex, Depade, Adepend, Naltima]
setId: db911559-26f5-43a0-b61f-3425176c936f
uses: Helps people stay off alcohol or opioids, as part of a wider treatment plan.
dosage: Most people take 50 mg once a day. You must first be free of opioids for at least 7 to 10 days, and longer after methadone or buprenorphine. The monthly injection is dosed separately.
doseFacts:
  - { label: Usual dose, value: 50 mg }
  - { label: How often, value: Once a day }
interactions: It blocks opioid painkillers and cough medicines, including tramadol and codeine, and causes severe withdrawal in anyone dependent on them. Disulfiram adds to the strain on the liver.
warnings: Your tolerance falls, so an opioid dose you once managed can kill, as can trying to override the block. Carry a card saying you take it. Report yellow skin or low mood.
pregnancy: High doses caused early losses in animals, and human evidence is limited.
breastfeeding: The label has only animal data, which show that it enters milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
