name: Loperamide
ingredients: [loperamide]
route: oral
class: Anti-diarrhoea medicine
category: stomach
otherNames: []
brands: [Imodium, Imodium A-D, Diamode, Dioraleze, Norimode, Gastro-Stop, Eldoper, Lopamide, Imosec]
setId: 49049c95-b19c-4ff0-a1bd-bc7b4193e875
isOverTheCounter: true
uses: Slows the bowel to control sudden diarrhoea, including traveller's diarrhoea.
dosage: From age 12, take two 2 mg tablets after the first loose stool, then one after each further one, up to 4 tablets in 24 hours. Drink plenty. Ask before giving it to a younger child, and never give it under age 2.
doseFacts:
  - { label: First dose, value: 2 × 2 mg }
  - { label: Each loose stool, value: 2 mg }
  - { label: Daily limit, value: 4 × 2 mg }
interactions: Itraconazole, gemfibrozil, quinidine and ritonavir raise its level and the risk to the heart.
warnings: Taking more than directed can cause fatal heart rhythms, so check first if you have had a rhythm problem or liver disease. Do not use it for bloody or black stools, and ask a doctor if you have a fever, a swollen belly or diarrhoea for over two days.
pregnancy: Evidence is limited and mixed, so ask first. Replacing fluids matters most.
breastfeeding: Only tiny amounts reach milk, and a day or two of use is generally accepted. The pack says to ask first.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [liver_disease, heart_disease]
