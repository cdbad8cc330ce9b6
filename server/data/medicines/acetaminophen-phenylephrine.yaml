name: Acetaminophen with phenylephrine
ingredients: [acetaminophen, phenylephrine]
route: oral
class: Painkiller with decongestant
category: allergy_and_colds
otherNames: [paracetamol with phenylephrine]
brands:
  - Tylenol Sinus + Headache
  - Sudafed PE Pressure + Pain
  - Lemsip Cold & Flu Lemon
  - Contac Cold + Flu Day
  - Tylenol Sinus Congestion & Pain
setId: c878c7aa-c591-4bae-a1d1-842eaf27c5b1
isOverTheCounter: true
uses: Eases the headache, fever and blocked nose of a cold or sinus trouble.
dosage: From age 12, take 2 of the caplets that hold 325 mg of acetaminophen every 4 hours, up to 10 in 24 hours. Sachets and other strengths have lower limits, so read your pack.
interactions: It must not be taken within two weeks of an MAO inhibitor, or with other acetaminophen (paracetamol). Check first if you take warfarin.
warnings: An overdose can wreck the liver and is an emergency. See a doctor if you become jittery or dizzy, or are no better in a week.
pregnancy: Phenylephrine may reduce blood flow to the placenta, so plain acetaminophen is preferred.
breastfeeding: The decongestant might lower your milk supply.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Heavy daily drinking makes liver damage likelier.
cautionWith: [liver_disease, high_blood_pressure, heart_disease, diabetes, thyroid_disease]
