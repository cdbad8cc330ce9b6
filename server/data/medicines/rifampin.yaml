name: Rifampin
ingredients: [rifampin]
route: oral
class: Rifamycin antibiotic
category: infections
otherNames: [rifampicin]
brands: [Rifadin, Rimactane, R-Cin, Rimycin]
setId: 410a314f-83bf-d9b3-e063-6294a90a872c
uses: Treats tuberculosis with other antibiotics, and clears meningitis bacteria from the throat of carriers.
dosage: For TB, adults take 10 mg per kg once a day and children 10 to 20 mg per kg, up to 600 mg, for six months or more. Adult meningococcal carriers take 600 mg twice a day for two days.
doseFacts:
  - { label: 'TB, adults, daily', value: 10 mg/kg }
  - { label: TB daily limit, value: 600 mg }
interactions: It makes a great many medicines fail, including hormonal contraceptives, blood thinners, HIV and hepatitis C treatments, transplant medicines, antifungals and methadone. Some, such as atazanavir, darunavir, lurasidone and praziquantel, must not be combined with it. Have everything checked when you start and when you finish.
warnings: Yellow eyes, vomiting, bruising, a rash or a flu-like illness needs same-day advice. Orange urine, sweat and tears are harmless but stain contact lenses. Skipping doses breeds resistance and makes reactions likelier.
pregnancy: It is part of standard TB treatment in pregnancy, so keep taking it, although the label reports birth defects in rodents. In the final weeks it can cause bleeding in mother and baby, for which vitamin K is given.
breastfeeding: Only a little enters milk. The label is cautious, but TB services generally encourage breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: low
food: Take it with water 1 hour before or 2 hours after a meal.
alcohol: Alcohol adds to the risk of liver injury.
cautionWith: [liver_disease, diabetes]
