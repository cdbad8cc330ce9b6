name: Primaquine
ingredients: [primaquine]
route: oral
class: Antimalarial
category: infections
otherNames: [primaquine phosphate]
brands: []
setId: 09531382-2e06-4164-a7e1-169a1488788a
uses: Clears dormant vivax malaria parasites from the liver, so that the illness does not return.
dosage: The label's adult dose is 15 mg of primaquine base once a day for 14 days, alongside a medicine that treats the attack itself. Food helps prevent stomach cramps.
doseFacts:
  - { label: 'Adults, once a day', value: 15 mg }
  - { label: Course, value: 14 days }
interactions: It must not be taken with mepacrine (quinacrine). Avoid dapsone and other medicines that damage red blood cells; those that prolong the QT interval call for ECG checks.
warnings: A G6PD blood test is essential first, because it destroys red cells in people who lack that enzyme. Dark urine, yellow or very pale skin, blue lips or breathlessness needs emergency care before any further dose.
pregnancy: It must not be used, since the baby may have G6PD deficiency even if you do not.
breastfeeding: Do not breastfeed on it unless the baby has been tested and has normal G6PD.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease]
