name: Amantadine
ingredients: [amantadine]
route: oral
class: Parkinson's medicine
category: nerves
otherNames: []
brands: [Symmetrel, Gocovri, Osmolex ER, Lysovir]
setId: da693bb0-0cc8-485d-89a7-c8cf28d440f3
uses: Eases Parkinson's symptoms and similar movement problems caused by other medicines. It was once used for influenza A.
dosage: The usual dose of ordinary capsules for Parkinson's is 100 mg twice a day. Weak kidneys need much less, and slow-release brands are dosed differently.
doseFacts:
  - { label: Ordinary capsules, value: 100 mg }
  - { label: Taken, value: Twice a day }
interactions: Drying medicines such as oxybutynin add to confusion and constipation. Triamterene with hydrochlorothiazide can raise its level, and stimulants add to agitation.
warnings: An overdose can kill. Suicidal thoughts, hallucinations or a seizure needs urgent care. Ending it suddenly can bring a crisis of stiffness and fever.
pregnancy: It caused malformations in rats, and a few human heart defects have been reported.
breastfeeding: It passes into milk, and the label advises against nursing.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Alcohol makes dizziness and confusion likelier.
cautionWith: [kidney_disease, heart_failure, epilepsy, depression_or_anxiety]
