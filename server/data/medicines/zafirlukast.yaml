name: Zafirlukast
ingredients: [zafirlukast]
route: oral
class: Leukotriene blocker for asthma
category: breathing
otherNames: []
brands: [Accolate]
setId: 5d30ffab-38a1-411d-94ad-0a15c227d882
uses: Prevents asthma symptoms, from the age of five. It does not relieve an attack.
dosage: From age 12, take 20 mg twice a day. Children of 5 to 11 take 10 mg twice a day.
doseFacts:
  - { label: Adults, value: 20 mg }
  - { label: How often, value: Twice a day }
interactions: It strengthens warfarin markedly, and can raise theophylline.
warnings: It has caused liver failure, and is not for anyone with liver disease. Get seen at once for nausea with itching, yellow skin or pain under the right ribs. Report changes in mood or sleep.
pregnancy: Experience is limited; keep asthma controlled while you ask.
breastfeeding: It enters milk, and the makers advise against it.
pregnancyRisk: unknown
breastfeedingRisk: avoid
food: Take it an hour before meals or two hours after.
cautionWith: [liver_disease, depression_or_anxiety]
