name: Ethosuximide
ingredients: [ethosuximide]
route: oral
class: Anti-seizure medicine
category: nerves
otherNames: []
brands: [Zarontin, Emeside]
setId: 0e008f33-70a1-4bc6-b3a0-d45214418ab6
uses: Controls absence seizures, the brief blank spells once called petit mal.
dosage: Children aged 3 to 6 start on 250 mg a day, and older children and adults on 500 mg. The specialist then raises it in small steps; most children do best on about 20 mg per kg a day.
doseFacts:
  - { label: 'Start, age 3 to 6', value: 250 mg a day }
  - { label: 'Start, 6 and over', value: 500 mg a day }
interactions: It can raise phenytoin levels, and valproate can move its own level up or down, so blood tests may be needed.
warnings: 'It can lower blood counts: report fever, sore throat or bruising promptly. A rash or thoughts of self-harm also need urgent advice. Stopping suddenly can set off seizures.'
pregnancy: Birth defects have been reported, but seizures are dangerous too. Keep taking it and see your specialist early.
breastfeeding: A fair amount passes into milk, so have your baby watched for sleepiness and slow weight gain.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol worsens the drowsiness it causes.
cautionWith: [liver_disease, kidney_disease, depression_or_anxiety]
