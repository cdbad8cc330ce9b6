name: Lactulose
ingredients: [lactulose]
route: oral
class: Osmotic laxative
category: stomach
otherNames: []
brands: [Duphalac, Constulose, Enulose, Generlac, Kristalose, Lactugal, Chronulac, Cephulac, Actilax, Looz]
setId: 0f19e4ed-c90a-4330-a7fa-bf911aa98f09
uses: Relieves constipation by drawing water into the bowel. Larger prescribed doses treat confusion caused by liver disease.
dosage: For constipation, adults take 15 to 30 mL a day, and up to 60 mL if needed. It can take up to 48 hours to work, and can be stirred into juice, water or milk.
doseFacts:
  - { label: Usual adult dose, value: 15–30 mL a day }
  - { label: Time to work, value: Up to 48 h }
interactions: Other laxatives add to the chance of diarrhoea, and antacids may make it less effective.
warnings: Wind and cramps are common at first. Diarrhoea means the dose is too high and can dehydrate you. It contains milk sugars and is unsuitable for people with galactosaemia.
pregnancy: Hardly any is absorbed, and it is a common choice in pregnancy. The label, lacking human studies, says to use it only when clearly needed.
breastfeeding: It stays in your gut, so it is not expected to affect the baby, even if the label urges caution.
pregnancyRisk: low
breastfeedingRisk: low
