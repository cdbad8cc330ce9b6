name: Montelukast
ingredients: [montelukast]
route: oral
class: Leukotriene blocker for asthma
category: breathing
otherNames: []
brands: [Singulair, Montair, Montek, Romilast, Lukair]
setId: da038cf6-cfad-43a4-ab8e-d81d028d6087
boxedWarning: It can cause serious changes in mood and behaviour, including nightmares, aggression, depression and suicidal thoughts. If you notice any, contact your prescriber at once, before the next dose. For hay fever it is used only when other treatments fail.
uses: Helps prevent asthma symptoms and wheeze brought on by exercise, and relieves allergic rhinitis.
dosage: 'For asthma, take it once each evening: 10 mg from age 15, 5 mg for ages 6 to 14, and 4 mg for ages 2 to 5. Do not take a second dose for exercise or hay fever.'
doseFacts:
  - { label: Age 15 and over, value: 10 mg }
  - { label: Age 6 to 14, value: 5 mg }
  - { label: Age 2 to 5, value: 4 mg }
interactions: The label finds no need to change its dose with common medicines, including steroids, theophylline, warfarin and the pill.
warnings: It does not treat an attack or replace your inhalers. Report tingling limbs, a rash or worsening breathing. The chewable tablets contain phenylalanine.
pregnancy: Studies over decades have not established a risk of birth defects.
breastfeeding: It is present in milk, but the evidence does not suggest harm to babies.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [depression_or_anxiety]
