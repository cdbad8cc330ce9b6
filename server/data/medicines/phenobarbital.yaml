name: Phenobarbital
ingredients: [phenobarbital]
route: oral
class: Barbiturate for epilepsy
category: nerves
otherNames: [phenobarbitone]
brands: [Luminal, Solfoton, Gardenal]
setId: 037c7532-7688-44fd-8c76-d25e8adf5fb5
uses: Prevents generalised and focal seizures, and is sometimes used as a sedative.
dosage: The dose is worked out for each person from age, weight and condition, often with the help of blood levels. Measure the liquid with an oral syringe and take it at the same times each day.
interactions: It speeds the breakdown of many medicines, including hormonal contraceptives, blood thinners, steroids and HIV treatments. Opioids and other sedatives can combine with it to stop breathing, and valproate raises its level.
warnings: It is habit-forming, and stopping suddenly can cause life-threatening seizures. Extreme drowsiness, slow breathing or a rash with fever is an emergency. It is unsuitable with porphyria or serious liver or lung disease.
pregnancy: It raises the risk of birth defects and causes withdrawal in the newborn. Seizures are dangerous too, so keep taking it and contact your specialist urgently.
breastfeeding: It passes into milk and can build up. Get advice if the baby is sleepy or feeds poorly.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Drinking with it can cause coma or death.
cautionWith: [liver_disease, copd, asthma, depression_or_anxiety]
