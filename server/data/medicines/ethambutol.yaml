name: Ethambutol
ingredients: [ethambutol]
route: oral
class: Tuberculosis antibiotic
category: infections
otherNames: [EMB]
brands: [Myambutol, Combutol]
setId: 08decdf3-a397-42e7-8ac3-e489c0cc7085
uses: Treats tuberculosis, always together with other TB medicines.
dosage: For a first course the dose is 15 mg per kg of body weight, once a day. People treated before start on 25 mg per kg, lowered after 60 days. The US label does not cover children under 13.
doseFacts:
  - { label: First treatment, value: 15 mg per kg }
  - { label: How often, value: Once a day }
interactions: Antacids containing aluminium reduce its absorption, so wait at least four hours after your dose before using one.
warnings: It can damage the nerve of the eye, sometimes for good, and is normally ruled out for anyone with optic neuritis or unable to report a change in sight. Contact your TB team the same day about blurred sight or trouble telling red from green. Liver tests are needed, and weak kidneys call for a lower dose.
pregnancy: It is part of standard TB treatment in pregnancy, where the untreated infection is the greater danger.
breastfeeding: Small amounts reach the milk, and mothers on TB treatment are usually encouraged to keep feeding.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, liver_disease]
