name: Naltrexone with bupropion
ingredients: [bupropion, naltrexone]
route: oral
class: Weight-loss medicine
category: hormones
otherNames: []
brands: [Contrave, Mysimba]
setId: 485ff360-32c8-11df-928b-0002a5d5c51b
boxedWarning: Bupropion is an antidepressant, and these can increase suicidal thoughts in young people. Report any change in mood straight away.
uses: Helps adults with obesity, or with illness caused by weight, to lose it alongside diet and exercise.
dosage: Begin with 1 tablet each morning and add one a week, reaching 2 tablets twice a day in week 4. Kidney or liver disease lowers that limit. Swallow them whole.
doseFacts:
  - { label: First week, value: 1 tablet a day }
interactions: It blocks opioid painkillers and can throw regular users into withdrawal. MAO inhibitors and other bupropion products are ruled out.
warnings: It can cause seizures, so it is not for anyone with past seizures or an eating disorder, or in sudden withdrawal from alcohol or sedatives. Blood pressure can rise, and must be under control first. Get care for yellow skin or a painful eye.
pregnancy: Losing weight can harm a pregnancy, so tell your prescriber as soon as you know.
breastfeeding: Both ingredients enter milk.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: A fatty meal raises its level and with it the seizure risk.
alcohol: Drink little or nothing. Heavy drinkers must not quit abruptly while on it.
cautionWith: [epilepsy, high_blood_pressure, depression_or_anxiety, liver_disease, kidney_disease]
