name: Ozanimod
ingredients: [ozanimod]
route: oral
class: Immune modulator
category: immune_system
otherNames: []
brands: [Zeposia]
setId: 93ce2fab-edfb-4804-8074-963071de51e4
uses: Treats relapsing multiple sclerosis and ulcerative colitis.
dosage: A starter pack leads up to 0.92 mg once a day, or every other day with mild or moderate liver disease. If you miss a dose in the first 2 weeks, the build-up has to begin again.
doseFacts:
  - { label: Usual dose, value: 0.92 mg }
  - { label: Taken, value: Once a day }
interactions: MAO inhibitors must not be taken with it. Gemfibrozil raises it and rifampin lowers it. Heart-slowing medicines and other immune suppressants need specialist advice.
warnings: It slows the pulse at first, and is not for people with heart block and no pacemaker, severe untreated sleep apnoea, or a recent heart attack, stroke, unstable angina or serious heart failure. Report fever, blurred sight, yellow skin or new weakness. Multiple sclerosis can rebound when it ends.
pregnancy: Animal studies showed harm, and contraception is needed until three months after it.
breastfeeding: There are no data on human milk.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [heart_disease, heart_failure, stroke, liver_disease, weak_immune_system, high_blood_pressure, diabetes]
