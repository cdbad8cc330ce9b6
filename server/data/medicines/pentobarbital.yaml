name: Pentobarbital
ingredients: [pentobarbital]
route: injection
class: Barbiturate sedative
category: nerves
otherNames: [pentobarbitone, pentobarbital sodium]
brands: [Nembutal]
setId: d375b92a-baa1-4d63-9ad1-1467dcfde7d5
uses: Sedates people in hospital, for instance before an anaesthetic, and stops prolonged seizures in an emergency.
dosage: An adult usually has a single injection of 150 to 200 mg deep into a muscle. Doses into a vein are given slowly, with breathing and blood pressure watched.
interactions: Opioids and other sedatives add to its effect on breathing. Repeated doses make the liver clear warfarin, steroids, doxycycline and hormonal contraceptives faster.
warnings: Too much, or too fast an injection, can stop breathing. It is habit-forming, and sudden withdrawal after long use can cause seizures. People with porphyria must not have it.
pregnancy: Barbiturates can harm an unborn baby and cause withdrawal or slow breathing after birth.
breastfeeding: Some gets into milk and may make the baby drowsy.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Alcohol on top of it can cause coma.
cautionWith: [liver_disease, copd, depression_or_anxiety]
