name: Acamprosate
ingredients: [acamprosate]
route: oral
class: Alcohol dependence medicine
category: mental_health
otherNames: []
brands: [Campral, Acamprol]
setId: 0c729939-d2d2-4e61-acbc-4f1646dc38c1
uses: Helps people who have already given up alcohol to stay off it, alongside counselling.
dosage: The usual dose is two 333 mg tablets three times a day. With moderate kidney disease it is one tablet each time.
doseFacts:
  - { label: Adults, value: 666 mg }
  - { label: How often, value: 3 times a day }
interactions: Studies found no important effect from alcohol, diazepam, disulfiram or naltrexone.
warnings: It does nothing for withdrawal symptoms, which need their own treatment. Tell someone at once if your mood sinks or you think of suicide. Severe kidney disease rules it out.
pregnancy: Little is known, though drinking is a certain harm to the baby. Decide with your prescriber.
breastfeeding: Whether it reaches human milk has not been measured.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, depression_or_anxiety]
