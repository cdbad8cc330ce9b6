name: Modafinil
ingredients: [modafinil]
route: oral
class: Wakefulness medicine
category: nerves
otherNames: []
brands: [Provigil, Modalert, Alertec, Modavigil]
setId: 013450dd-cd42-46c7-98d6-9a2925761978
uses: Reduces daytime sleepiness from narcolepsy, sleep apnoea or shift work.
dosage: Adults take 200 mg each morning, or about an hour before a shift. Higher doses have not been shown to help more, and severe liver disease calls for half as much.
doseFacts:
  - { label: Usual dose, value: 200 mg }
  - { label: How often, value: Once a day }
interactions: It can make hormonal contraception fail, for at least a month after you finish. It lowers ciclosporin, and may raise phenytoin, diazepam and warfarin.
warnings: Get medical advice immediately about any rash, mouth sores or facial swelling. Report chest pain, anxiety, hallucinations or suicidal thoughts. You may still be too sleepy to drive.
pregnancy: Poor growth and miscarriage have been reported, and regulators outside the US warn of birth defects. Use non-hormonal contraception and tell your prescriber if you conceive.
breastfeeding: The label has no information on levels in milk.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [heart_disease, high_blood_pressure, liver_disease, depression_or_anxiety]
