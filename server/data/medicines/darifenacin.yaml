name: Darifenacin
ingredients: [darifenacin]
route: oral
class: Bladder relaxant
category: urinary
otherNames: []
brands: [Enablex, Emselex]
setId: 28ed5b58-46dd-4140-a877-4b422f780a94
uses: Reduces the urgency, frequency and leaks of an overactive bladder.
dosage: Swallow 7.5 mg whole once a day. After two weeks it may be raised to 15 mg, except with moderate liver disease. Severe liver disease calls for another medicine.
doseFacts:
  - { label: Usual start, value: 7.5 mg }
  - { label: Daily limit, value: 15 mg }
interactions: Clarithromycin, ritonavir and azole antifungals raise its level, so the lower dose is kept. Other drying medicines add to its side effects, and it can raise flecainide and tricyclics.
warnings: It is not for people who cannot empty the bladder or stomach, or who have uncontrolled narrow-angle glaucoma. A swollen tongue or throat is an emergency. It can cause constipation, sleepiness and confusion.
pregnancy: It has not been studied in pregnant women.
breastfeeding: Whether it enters human milk is unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
