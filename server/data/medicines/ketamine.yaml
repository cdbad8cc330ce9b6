name: Ketamine
ingredients: [ketamine]
route: injection
class: Anaesthetic
category: pain
otherNames: []
brands: [Ketalar]
setId: 58c86d9b-8694-4bd8-8254-f19ee3ad60b0
uses: Puts people to sleep for operations and painful procedures.
dosage: An anaesthetist gives 1 to 4.5 mg per kg slowly into a vein, or 6.5 to 13 mg per kg into a muscle.
interactions: Opioids and benzodiazepines deepen its effect on breathing. Theophylline with it can cause seizures.
warnings: It is not used when a rise in blood pressure would be dangerous. It can cause vivid dreams or confusion on waking. Repeated use damages the liver and bladder. Do not drive for a day afterwards.
pregnancy: Animal studies raise concern for the developing brain, so tell the anaesthetist.
breastfeeding: Its level in milk is little studied.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol with it can cause deep sedation and slow breathing.
cautionWith: [high_blood_pressure, heart_disease, stroke, liver_disease]
