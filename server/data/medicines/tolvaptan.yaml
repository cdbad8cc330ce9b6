name: Tolvaptan
ingredients: [tolvaptan]
route: oral
class: Vasopressin blocker
category: urinary
otherNames: []
brands: [Jynarque, Samsca, Jinarc]
setId: 3febc0a1-9e5a-4ce0-843d-210f21d862c4
boxedWarning: It can cause liver failure, which has led to transplants and could be fatal. Liver tests are required before starting, after 2 and 4 weeks, monthly for 18 months and then every 3 months.
uses: Slows kidney decline in adults with fast-progressing polycystic kidney disease. Another brand, Samsca, treats low blood sodium at different doses, and is started in hospital because a fast rise in sodium can damage the brain.
dosage: For polycystic kidneys, start with 45 mg on waking and 15 mg 8 hours later. If tolerated, this is stepped up to 90 mg and 30 mg. Drink water steadily, including at night.
doseFacts:
  - { label: 'Start, on waking', value: 45 mg }
  - { label: 'Start, 8 hours later', value: 15 mg }
interactions: Ketoconazole, clarithromycin and ritonavir must not be taken with it, and fluconazole or diltiazem means a lower dose. Avoid rifampin and desmopressin.
warnings: It must not be used with past or present liver damage (simple liver cysts aside), abnormal blood sodium, dehydration, a urinary blockage or an inability to sense thirst. Tiredness with nausea, itching, dark urine or jaundice needs a same-day liver test. You will pass a great deal of urine, so call your team if you cannot drink enough to keep up.
pregnancy: It harmed development in animal studies, so tell your kidney team promptly if you conceive.
breastfeeding: Breastfeeding is not advised, as it could upset the baby's fluids and salts.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Avoid grapefruit juice.
cautionWith: [liver_disease]
