name: Acetaminophen with dextromethorphan and phenylephrine
ingredients: [acetaminophen, dextromethorphan, phenylephrine]
route: oral
class: Daytime cold and flu remedy
category: allergy_and_colds
otherNames: [paracetamol with dextromethorphan and phenylephrine, daytime cold and flu]
brands: [DayQuil, Vicks DayQuil Cold & Flu, Tylenol Cold Multi-Symptom Daytime]
setId: c4732df0-e760-4283-98f3-2d08c8cd6a9e
isOverTheCounter: true
uses: Eases a blocked nose, cough, sore throat, aches and fever from a cold or flu.
dosage: With the standard liquid, the dose from age 12 is 30 mL every 4 hours; from 6 to under 12 it is 15 mL. Take no more than 4 doses in 24 hours. Younger children need a doctor's advice, and under age 4 it is not used.
doseFacts:
  - { label: Age 12 and over, value: 30 mL }
  - { label: Every, value: 4 h }
  - { label: Daily limit, value: 4 doses }
interactions: It is dangerous with an MAOI and for 2 weeks after one. Avoid doubling up on acetaminophen (paracetamol), and ask first if you take warfarin.
warnings: Extra doses can severely damage the liver. The decongestant can raise blood pressure; leave it off and ask a doctor if you become jittery, dizzy or sleepless. A blistering rash needs urgent care.
pregnancy: Phenylephrine narrows blood vessels, so it is not a usual choice. Ask your midwife or pharmacist before taking it.
breastfeeding: Little is known about this mixture in milk; a single-ingredient remedy is easier to judge.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Liver damage is more likely if you have three or more drinks daily.
cautionWith: [liver_disease, heart_disease, high_blood_pressure, thyroid_disease, diabetes]
