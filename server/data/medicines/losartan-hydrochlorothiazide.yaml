name: Losartan with hydrochlorothiazide
ingredients: [hydrochlorothiazide, losartan]
route: oral
class: Angiotensin blocker with diuretic
category: heart
otherNames: [losartan HCTZ]
brands: [Hyzaar, Cozaar-Comp, Losar H]
setId: ee1eaaf6-050b-48af-942b-5e3451edc164
boxedWarning: Losartan can injure or kill a developing baby. A positive pregnancy test means contacting your prescriber at once.
uses: Lowers blood pressure, and cuts stroke risk when high pressure has thickened the heart.
dosage: The usual start is one 50/12.5 mg tablet a day. After 3 weeks it can be raised, to no more than 100/25 mg a day.
doseFacts:
  - { label: Usual start, value: 50/12.5 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 100/25 mg }
interactions: It raises lithium levels. Anti-inflammatories, ACE inhibitors and aliskiren put the kidneys at risk with it, and anything that raises potassium needs blood tests. Aliskiren must not be added if you have diabetes.
warnings: Dehydration can make you faint and harm the kidneys, so seek advice during a stomach bug. Get urgent care for eye pain, sudden blurred sight or a swollen face. It may worsen gout or lupus.
pregnancy: It harms the baby's kidneys and lungs, most of all after the first three months. Ask to switch before trying to conceive.
breastfeeding: Part of it reaches milk, and the label advises against using it while nursing.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Potassium-based salt substitutes are best avoided.
cautionWith: [kidney_disease, liver_disease]
