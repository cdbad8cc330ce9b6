name: Acetaminophen with dextromethorphan and doxylamine
ingredients: [acetaminophen, dextromethorphan, doxylamine]
route: oral
class: Night-time cold and flu remedy
category: allergy_and_colds
otherNames: [paracetamol with dextromethorphan and doxylamine, night-time cold and flu]
brands: [NyQuil, Vicks NyQuil Cold & Flu, Coricidin HBP Nighttime]
setId: 945a4068-3630-4f1d-b794-d2f1603af285
isOverTheCounter: true
uses: Eases the aches, fever, cough, sneezing and runny nose of a cold or flu at night.
dosage: From age 12, take 30 mL every 6 hours, measured in the cup supplied, and at most 4 doses in 24 hours. Ask a doctor for a younger child, and never give it under age 4. Capsules and other strengths have their own directions.
doseFacts:
  - { label: Age 12 and over, value: 30 mL }
  - { label: Every, value: 6 h }
  - { label: Daily limit, value: 4 doses }
interactions: Do not take it with other acetaminophen (paracetamol), or within 2 weeks of an MAOI. Check first if you use warfarin, sedatives or an antidepressant.
warnings: It can make you very sleepy, and too much damages the liver. Ask before use if you have glaucoma, an enlarged prostate or a long-term lung problem. See a doctor for a fever past 3 days or a cough past 7.
pregnancy: The mixture has not been well studied, and some liquids contain alcohol. Ask about treating one symptom at a time.
breastfeeding: Doxylamine may make a baby drowsy, so check with a pharmacist.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Avoid drinking, which worsens the sleepiness and the liver risk.
cautionWith: [liver_disease, copd]
