name: Rufinamide
ingredients: [rufinamide]
route: oral
class: Seizure medicine
category: nerves
otherNames: []
brands: [Banzel, Inovelon]
setId: 0a3fa925-1abd-458a-bd57-4ae780a1ef2d
uses: Is added to other treatment for the seizures of Lennox-Gastaut syndrome, from the age of one.
dosage: It is split into two doses with food. Children start at 10 mg per kg a day and build to 45 mg per kg; adults start at 400 to 800 mg a day. No one takes over 3200 mg a day.
doseFacts:
  - { label: Daily limit, value: 3200 mg }
interactions: Valproate raises its level, and carbamazepine, phenytoin and phenobarbital lower it. It can make hormonal contraception fail.
warnings: A rash with fever needs urgent care, as do thoughts of suicide. It causes sleepiness and unsteadiness, and is withdrawn gradually. Inherited short QT syndrome rules it out.
pregnancy: It harmed animal young. See your specialist before changing anything.
breastfeeding: There are no data on milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol adds to the sleepiness.
cautionWith: [liver_disease, depression_or_anxiety]
