name: Clonazepam
ingredients: [clonazepam]
route: oral
class: Benzodiazepine
category: nerves
otherNames: []
brands: [Klonopin, Rivotril, Paxam, Clonotril, Lonazep]
setId: 2606ecf9-3d71-4c1c-bfda-d7d98ffc6011
boxedWarning: Combined with opioids it can cause deep sedation and death. It carries risks of misuse and addiction, and cutting it quickly can cause dangerous withdrawal and seizures.
uses: Controls certain kinds of seizure and treats panic disorder.
dosage: For panic, adults start on 0.25 mg twice a day and most do best on 1 mg a day, with a limit of 4 mg. For seizures, adults start on no more than 1.5 mg a day in three doses. Children are dosed by weight.
doseFacts:
  - { label: Panic disorder start, value: 0.25 mg }
  - { label: How often, value: Twice a day }
interactions: Opioids and other sedatives can dangerously slow breathing. Carbamazepine, phenytoin and phenobarbital lower its level.
warnings: It impairs driving and balance. Report low mood or suicidal thoughts. It is not for people with significant liver disease or acute narrow-angle glaucoma, and must be tapered slowly.
pregnancy: Use near the birth can cause sedation or withdrawal in the baby. Do not stop abruptly; speak to your prescriber.
breastfeeding: It enters milk. Watch for sleepiness, weak feeding and slow weight gain.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink, as the two together can suppress breathing.
cautionWith: [liver_disease, copd]
