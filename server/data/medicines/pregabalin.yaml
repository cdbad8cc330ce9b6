name: Pregabalin
ingredients: [pregabalin]
route: oral
class: Nerve pain and epilepsy medicine
category: nerves
otherNames: []
brands: [Lyrica, Lyrica CR, Alzain, Axalid, Pregalin, Pregeb, Lyzalon]
setId: d4734e7d-5079-455e-8ff5-8f4539c998a9
uses: Relieves fibromyalgia and nerve pain from diabetes, shingles or spinal injury, and is an add-on for focal seizures. In the UK it is also used for anxiety.
dosage: For nerve pain, adults usually start on 150 mg a day in two or three doses, rising to 300 mg a day within a week. That is the limit for diabetic nerve pain; after shingles, up to 600 mg a day may be used. Kidney disease needs less.
doseFacts:
  - { label: 'Start, daily total', value: 150 mg }
  - { label: Usual daily total, value: 300 mg }
interactions: With opioids, benzodiazepines or other sedatives it can dangerously slow breathing. Pioglitazone adds to swelling and weight gain, and ACE inhibitors to the chance of facial swelling.
warnings: A swollen mouth or throat, or slow shallow breathing, is an emergency. It causes dizziness and sleepiness, can be habit-forming and occasionally brings suicidal thoughts. Stopping suddenly can cause withdrawal or seizures.
pregnancy: Studies suggest a possible small increase in birth defects. Talk to your prescriber soon, without stopping abruptly.
breastfeeding: Small amounts enter milk. The US label advises against breastfeeding because of tumours in animal studies, so discuss it with your prescriber.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol deepens the drowsiness and its effect on breathing.
cautionWith: [kidney_disease, copd, heart_failure, depression_or_anxiety]
