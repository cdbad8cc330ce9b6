name: Trihexyphenidyl
ingredients: [trihexyphenidyl]
route: oral
class: Anticholinergic for Parkinson's symptoms
category: nerves
otherNames: [benzhexol]
brands: [Artane, Pacitane]
setId: 9036c9f0-6d2d-4d0f-a20e-e36f9be228f7
uses: Lessens tremor and stiffness from Parkinson's disease or from antipsychotics.
dosage: It starts at 1 mg a day and rises by 2 mg every few days. Most people settle on 6 to 10 mg a day, in divided doses.
doseFacts:
  - { label: Usual daily total, value: 6–10 mg }
interactions: Tricyclics, MAO inhibitors and antihistamines intensify its drying effects, and sedatives its drowsiness.
warnings: Blurred sight or eye pain may be glaucoma, which can blind. It makes heat stroke likelier, and can confuse older people. Ending it abruptly can cause fever and rigidity. It must not be taken with narrow-angle glaucoma.
pregnancy: Its effects on the baby have not been studied.
breastfeeding: It may reduce milk, and its level there is unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol increases the sedation.
cautionWith: [heart_disease]
