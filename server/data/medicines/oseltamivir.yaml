name: Oseltamivir
ingredients: [oseltamivir]
route: oral
class: Antiviral for flu
category: infections
otherNames: [oseltamivir phosphate]
brands: [Tamiflu, Ebilfumin, Fluvir]
setId: 809f859e-0852-80d3-1a67-da87ed399c15
uses: Shortens flu when started within two days of the first symptoms, and helps prevent it after close contact.
dosage: From age 13, treatment is 75 mg twice a day for 5 days, and prevention is 75 mg once a day for at least 10 days. Younger children are dosed by weight, and kidney disease needs less. Food makes it easier on the stomach.
doseFacts:
  - { label: Age 13 and over, value: 75 mg }
  - { label: To treat flu, value: Twice a day }
  - { label: Treatment course, value: 5 days }
interactions: It can stop the nasal spray flu vaccine working if that is given in the 2 weeks before or 48 hours after it. The flu injection is unaffected.
warnings: Confusion or odd behaviour, mainly in children, needs prompt advice; a blistering rash or swollen face is an emergency. It does nothing against bacteria, so get care if breathing worsens or fever returns.
pregnancy: Studies in every stage of pregnancy have not shown more birth defects, and flu itself is dangerous when you are pregnant.
breastfeeding: Levels in milk are too low to be likely to affect the baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
