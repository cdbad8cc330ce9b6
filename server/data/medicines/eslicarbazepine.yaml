name: Eslicarbazepine
ingredients: [eslicarbazepine]
route: oral
class: Seizure medicine
category: nerves
otherNames: []
brands: [Aptiom, Zebinix]
setId: 190fccbc-da3f-b175-ac02-f2c4307a15c3
uses: Controls focal seizures, from the age of four.
dosage: Adults usually start on 400 mg once a day and build up weekly to between 800 and 1,600 mg. Kidney disease halves the dose, and children's goes by weight.
doseFacts:
  - { label: Usual start, value: 400 mg }
  - { label: Daily limit, value: '1,600 mg' }
interactions: It makes hormonal contraception unreliable. Carbamazepine, phenytoin and phenobarbital lower its level, and it is not taken with its close relative oxcarbazepine.
warnings: A rash with fever, blisters or swelling is an emergency. Headache, nausea and confusion can mean low sodium. Report thoughts of suicide, and never end it abruptly. An allergy to oxcarbazepine rules it out.
pregnancy: It caused harm in animals. Keep taking it, and see your specialist soon.
breastfeeding: It is present in milk, with unknown effects.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease, depression_or_anxiety]
