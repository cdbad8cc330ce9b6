name: Telmisartan with hydrochlorothiazide
ingredients: [hydrochlorothiazide, telmisartan]
route: oral
class: Angiotensin blocker with diuretic
category: heart
otherNames: []
brands: [Micardis HCT, MicardisPlus, Micardis Plus, Telma H]
setId: b078dae2-664d-4144-847a-3b9d9b557402
boxedWarning: Telmisartan can injure or kill an unborn baby. Contact your prescriber as soon as you know you are pregnant.
uses: Lowers blood pressure that one medicine has not controlled.
dosage: It usually starts at 80/12.5 mg once a day, and can be raised after 2 to 4 weeks to 160/25 mg. With liver disease it starts at 40/12.5 mg, and is not advised if that is severe.
doseFacts:
  - { label: Usual start, value: 80/12.5 mg }
  - { label: Taken, value: Once a day }
interactions: It raises lithium and digoxin. Anti-inflammatories weaken it and strain the kidneys. Avoid aliskiren and ACE inhibitors, and ask before taking potassium.
warnings: Vomiting or diarrhoea can make you faint and harm the kidneys, so get advice early. Sudden eye pain or blurred sight is an emergency. Salts need checking. Kidneys that have stopped making urine rule it out.
pregnancy: It harms the baby's kidneys and must be replaced.
breastfeeding: The label says not to breastfeed on it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Potassium salt substitutes can raise potassium too far.
cautionWith: [kidney_disease, liver_disease, diabetes]
