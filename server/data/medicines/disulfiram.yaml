name: Disulfiram
ingredients: [disulfiram]
route: oral
class: Alcohol deterrent
category: mental_health
otherNames: []
brands: [Antabuse]
setId: 07abe950-3565-418c-8086-b804406a8c87
uses: Helps people who have chosen to stay off alcohol, by making any drink cause illness.
dosage: Start only after at least 12 hours without alcohol. The first one or two weeks use up to 500 mg a day, and then the usual dose is 250 mg.
doseFacts:
  - { label: Usual daily dose, value: 250 mg }
  - { label: Daily limit, value: 500 mg }
interactions: It must not be taken with metronidazole or medicines that contain alcohol. It makes phenytoin and warfarin build up.
warnings: It must never be given to someone who is drunk or without their knowledge. It is ruled out by severe heart disease or psychosis. Yellow skin or unusual tiredness needs an urgent liver test.
pregnancy: Its safety has not been established. Ask your team about other support.
breastfeeding: It is not recommended, since nothing is known about its effect on babies.
pregnancyRisk: unknown
breastfeedingRisk: avoid
alcohol: Even a little, including in sauces, mouthwash or aftershave, can cause vomiting, collapse and death. The danger lasts up to 14 days after the last dose.
cautionWith: [heart_disease, heart_failure, liver_disease]
