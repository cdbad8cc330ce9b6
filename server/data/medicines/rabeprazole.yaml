name: Rabeprazole
ingredients: [rabeprazole]
route: oral
class: Proton pump inhibitor
category: stomach
otherNames: [rabeprazole sodium]
brands: [AcipHex, Pariet, Razo, Rablet, Rabicip]
setId: 04e88b86-e1dd-4c56-8359-45fbcc161f7d
uses: Reduces stomach acid to treat reflux and duodenal ulcers, and helps antibiotics clear H. pylori.
dosage: From age 12, reflux is treated with 20 mg once a day, usually for 4 to 8 weeks. For H. pylori, adults take 20 mg with breakfast and the evening meal for 7 days, along with two antibiotics. Do not crush or split the tablets.
doseFacts:
  - { label: 'Reflux, once a day', value: 20 mg }
  - { label: Usual course, value: 4–8 weeks }
interactions: It stops rilpivirine working and must not be used with it. Atazanavir, itraconazole and iron are absorbed less, while warfarin, digoxin and methotrexate may act more strongly.
warnings: Seek advice for persistent diarrhoea, a rash, or cramps and palpitations, which can mean low magnesium. Years of use raise the risk of fractures and vitamin B12 shortage. Difficulty swallowing or weight loss always needs investigating.
pregnancy: Animal studies showed no harm, but there are no human data; omeprazole is better studied.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
