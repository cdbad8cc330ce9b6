name: Desipramine
ingredients: [desipramine]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: []
brands: [Norpramin, Pertofran]
setId: 6ab5e113-82ef-493d-a4e3-a2756608fa60
boxedWarning: Antidepressants can make suicidal thoughts more likely in people under 25. Anyone starting it should be watched for changes in mood and behaviour.
uses: Treats depression.
dosage: It is started low and built up, usually to 100 to 200 mg a day for adults and never above 300 mg. Teenagers and older people usually take 25 to 100 mg a day.
doseFacts:
  - { label: Usual adult daily dose, value: 100–200 mg }
  - { label: Adult daily limit, value: 300 mg }
interactions: Leave 14 days between it and an MAOI. Fluoxetine, paroxetine, bupropion and cimetidine can raise it to toxic levels.
warnings: It must not be used just after a heart attack, and the prescriber should know of any family history of sudden death or rhythm trouble. Fainting, palpitations or a fit needs emergency care. An overdose is especially deadly.
pregnancy: Its safety has not been established, and animal studies were inconclusive.
breastfeeding: The label has no firm information; weigh it with your prescriber.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Your response to alcohol may be exaggerated.
cautionWith: [heart_disease, epilepsy, thyroid_disease]
