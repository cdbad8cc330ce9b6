name: Brivaracetam
ingredients: [brivaracetam]
route: oral
class: Seizure medicine
category: nerves
otherNames: []
brands: [Briviact]
setId: 11ca0e1d-1c0d-4357-9ebd-ee1e87185dde
uses: Controls focal seizures, from one month of age.
dosage: From age 16 it starts at 50 mg twice a day, and is adjusted between 25 and 100 mg twice a day. Children are dosed by weight, and liver disease needs less.
doseFacts:
  - { label: Usual start, value: 50 mg }
  - { label: How often, value: Twice a day }
  - { label: Daily limit, value: 200 mg }
interactions: Rifampin lowers its level. It can raise phenytoin, and add to the side effects of carbamazepine.
warnings: Stopping suddenly can bring on seizures. Report anger, low mood or thoughts of suicide, and get emergency care for wheezing, swelling or a blistering rash. Do not drive until you know whether it makes you sleepy.
pregnancy: Too little is known to rate it. Seizures are dangerous too, so keep taking it and call your specialist.
breastfeeding: It passes into milk; watch for sleepiness and poor feeding.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Alcohol worsens the dizziness and poor coordination.
cautionWith: [liver_disease, depression_or_anxiety]
