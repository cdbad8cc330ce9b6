name: Primidone
ingredients: [primidone]
route: oral
class: Barbiturate-type epilepsy medicine
category: nerves
otherNames: []
brands: [Mysoline]
setId: af593171-dabb-4ea3-b44c-89ed457b2c46
uses: Controls tonic-clonic and focal seizures. Smaller doses are widely prescribed for essential tremor.
dosage: For epilepsy from age 8, start with 100 to 125 mg at bedtime. The dose is stepped up every few days to 250 mg three or four times a day.
doseFacts:
  - { label: 'Epilepsy, first dose', value: 100–125 mg }
  - { label: 'Epilepsy, later doses', value: 250 mg }
interactions: The body turns it into phenobarbital, which weakens hormonal contraceptives, blood thinners and many other medicines. Opioids and sedatives add to drowsiness and slow breathing.
warnings: Unsteadiness and sleepiness are common at first. Sudden withdrawal can set off continuous seizures, and any suicidal thoughts or rash need prompt care. It is ruled out by porphyria or an allergy to phenobarbital.
pregnancy: Like phenobarbital, it is linked to birth defects and to bleeding in the newborn. Keep taking it until you have spoken to your specialist, and do that urgently.
breastfeeding: Substantial amounts reach the milk. Get advice straight away if the baby is unusually drowsy.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Alcohol greatly increases the sedation.
cautionWith: [depression_or_anxiety]
