name: Nalbuphine
ingredients: [nalbuphine]
route: injection
class: Opioid painkiller
category: pain
otherNames: []
brands: [Nubain]
setId: 28f274a4-62c4-4e54-e063-6394a90a2200
boxedWarning: It can slow breathing fatally, especially together with benzodiazepines, other sedatives or alcohol.
uses: Relieves severe pain, including around surgery and in labour.
dosage: A 70 kg adult usually gets 10 mg by injection, every 3 to 6 hours as needed. One dose should not pass 20 mg.
doseFacts:
  - { label: Usual dose, value: 10 mg }
  - { label: How often, value: Every 3–6 hours }
interactions: It can throw someone who takes methadone, morphine or another opioid into withdrawal. Sedatives add to its effect on breathing.
warnings: Tell staff about any opioid that you use. It is not given with severe asthma or a blocked bowel.
pregnancy: In labour it can slow the baby's heart and breathing, so both are monitored.
breastfeeding: Little reaches the milk, but watch for unusual sleepiness.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol with it can stop your breathing.
cautionWith: [asthma, copd, kidney_disease, liver_disease]
