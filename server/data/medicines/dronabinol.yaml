name: Dronabinol
ingredients: [dronabinol]
route: oral
class: Cannabinoid for appetite and nausea
category: stomach
otherNames: [THC, tetrahydrocannabinol]
brands: [Marinol]
setId: 628f9609-6583-49be-be77-b64cfbc46fd7
uses: Restores appetite in AIDS, and eases chemotherapy sickness that other medicines have not.
dosage: For appetite, adults start with 2.5 mg an hour before lunch and dinner; older people may take only the evening dose. For chemotherapy the dose goes by body size.
doseFacts:
  - { label: For appetite, value: 2.5 mg }
  - { label: How often, value: Twice a day }
interactions: Sedatives add to confusion and sleepiness, and stimulants or tricyclics to a racing heart. Azole antifungals and clarithromycin can raise its level.
warnings: It can worsen mania, depression or psychosis, and cause fainting or seizures. It can be habit-forming and impairs driving. The capsules contain sesame oil, so a sesame allergy rules them out.
pregnancy: Cannabis is linked with harm to the baby, and the label says to avoid this too.
breastfeeding: It passes into milk, and breastfeeding is advised against.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Alcohol intensifies the dizziness and confusion.
cautionWith: [depression_or_anxiety, epilepsy, heart_disease]
