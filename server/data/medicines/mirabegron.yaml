name: Mirabegron
ingredients: [mirabegron]
route: oral
class: Overactive bladder medicine
category: urinary
otherNames: []
brands: [Myrbetriq, Betmiga]
setId: 5f7a1758-8691-4e53-96d6-a01626ee8140
uses: Relaxes the bladder to reduce urgency, frequent trips and leaks.
dosage: The US start for adults is 25 mg once a day, raised to 50 mg after 4 to 8 weeks if needed. Swallow it whole with water. Kidney or liver disease may limit the dose.
doseFacts:
  - { label: Start, value: 25 mg }
  - { label: If needed, value: 50 mg }
  - { label: How often, value: Once a day }
interactions: It raises the levels of metoprolol, flecainide, propafenone, some antidepressants and digoxin. With other bladder medicines it can become hard to pass urine.
warnings: It can raise blood pressure, which should be checked. Being unable to pass urine, or swelling of the lips or tongue, needs emergency care.
pregnancy: It has not been studied in pregnant women; high doses affected bone development in animals.
breastfeeding: It was found in rat milk, and there are no human data.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [high_blood_pressure, kidney_disease, liver_disease]
