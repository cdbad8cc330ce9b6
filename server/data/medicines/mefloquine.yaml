name: Mefloquine
ingredients: [mefloquine]
route: oral
class: Antimalarial
category: infections
otherNames: []
brands: [Lariam]
setId: 09716a24-d7da-42b2-af29-c03a1b6670bd
boxedWarning: It can cause mental health and nerve problems that last after it is finished. It must not be used for prevention by people with major psychiatric illness. If such symptoms appear, get medical advice before the next dose.
uses: Prevents malaria in travellers, and treats some mild to moderate cases.
dosage: For prevention, adults take one 250 mg tablet once a week, on the same day. Begin at least 1 week before you arrive and carry on for 4 weeks after leaving. Treatment doses are different.
doseFacts:
  - { label: For prevention, value: 250 mg }
  - { label: How often, value: Once a week }
  - { label: After leaving, value: 4 more weeks }
interactions: Halofantrine and ketoconazole can cause fatal heart rhythms, even months after a dose. Quinine and chloroquine add to heart and seizure risks, and it can weaken epilepsy medicines.
warnings: Anxiety, low mood, paranoia, vivid nightmares, dizziness or ringing ears are reasons to ask for another antimalarial straight away. It must not be used for prevention if you have had seizures, recent depression, an anxiety disorder or psychosis. Any fever after travel needs an urgent malaria test.
pregnancy: Studies have not shown more birth defects, and malaria itself is very dangerous in pregnancy.
breastfeeding: Only a little enters milk, too little to protect the baby from malaria.
pregnancyRisk: low
breastfeedingRisk: low
food: Take it after a main meal with a full glass of water.
isWeekly: true
cautionWith: [depression_or_anxiety, epilepsy, heart_disease, liver_disease]
