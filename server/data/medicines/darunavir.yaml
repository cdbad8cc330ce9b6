name: Darunavir
ingredients: [darunavir]
route: oral
class: HIV protease inhibitor
category: infections
otherNames: [DRV]
brands: [Prezista]
setId: 42cc1b58-2660-f0be-e063-6394a90abe4c
uses: Treats HIV from age 3, with a booster and other antivirals.
dosage: Most adults take 800 mg with 100 mg of ritonavir once a day. With resistant virus, or in pregnancy, it is 600 mg with 100 mg of ritonavir twice a day.
doseFacts:
  - { label: Usual adult dose, value: 800 mg }
  - { label: With ritonavir, value: 100 mg }
  - { label: How often, value: Once a day }
interactions: With its booster it must not be combined with simvastatin, lovastatin, alfuzosin, dronedarone, ergots, rifampicin or St John's wort. Many others need adjusting, including steroids and contraceptives.
warnings: Report dark urine, yellow eyes or loss of appetite promptly. A rash with fever or blisters is an emergency. Mention any sulfa allergy.
pregnancy: Registry data so far show no significant rise in birth defects. Your dose may need to change.
breastfeeding: The label advises against breastfeeding because milk can carry HIV; talk it through with your team.
pregnancyRisk: low
breastfeedingRisk: caution
food: Take every dose with food, or too little is absorbed.
cautionWith: [liver_disease]
