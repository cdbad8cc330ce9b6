name: Cabergoline
ingredients: [cabergoline]
route: oral
class: Prolactin-lowering medicine
category: hormones
otherNames: []
brands: [Dostinex, Cabaser, Cabgolin]
setId: 275a6a25-c3c9-4258-a610-0b00752517f7
uses: Lowers high prolactin, whether from a pituitary growth or with no known cause.
dosage: For high prolactin it starts at 0.25 mg twice a week, not daily. Guided by blood tests, it can rise every 4 weeks to as much as 1 mg twice a week. Cabaser, for Parkinson's disease, follows a different schedule.
doseFacts:
  - { label: Starting dose, value: 0.25 mg }
  - { label: How often, value: Twice a week }
interactions: Metoclopramide, prochlorperazine and antipsychotics cancel its effect. Blood pressure medicines add to dizziness.
warnings: It is ruled out by uncontrolled blood pressure, a damaged heart valve or past scarring (fibrosis) in the chest or abdomen. It can scar the heart valves or lungs, so heart scans are advised; report breathlessness, a lasting cough or swelling. Mention any new urge to gamble or spend.
pregnancy: Tell your specialist when you conceive, as it is often paused. It is generally not used with pre-eclampsia or high blood pressure around the birth.
breastfeeding: It stops milk production, so it is not for anyone who wants to breastfeed.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [high_blood_pressure, heart_disease]
