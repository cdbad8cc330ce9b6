name: Cenobamate
ingredients: [cenobamate]
route: oral
class: Seizure medicine
category: nerves
otherNames: []
brands: [Xcopri, Ontozry]
setId: 565c2126-57ae-4e29-b443-723bbe7e2072
uses: Controls focal seizures in adults.
dosage: It starts at 12.5 mg once a day and climbs slowly to 200 mg. Never go faster than your schedule. The limit is 400 mg a day, or 200 mg with mild or moderate liver disease. It is not advised when that is severe.
doseFacts:
  - { label: First dose, value: 12.5 mg }
  - { label: Usual dose, value: 200 mg }
  - { label: Taken, value: Once a day }
interactions: It can make contraceptive pills fail. It raises phenytoin, phenobarbital and clobazam, and lowers lamotrigine and carbamazepine.
warnings: A rash with fever or swollen glands can be life-threatening, so get care that day. Report yellow skin, fainting or thoughts of suicide. It is not for people with short QT syndrome, and must be withdrawn gradually.
pregnancy: Animal studies point to harm. Speak to your specialist promptly, and keep taking it meanwhile.
breastfeeding: There are no data on human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol deepens the drowsiness.
cautionWith: [liver_disease, kidney_disease, depression_or_anxiety]
