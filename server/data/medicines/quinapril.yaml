name: Quinapril
ingredients: [quinapril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Accupril, Accupro]
setId: 1aafcf35-46cb-4a6f-81d4-821c599bdb71
boxedWarning: Taken in pregnancy it can harm or kill the baby. Tell your prescriber the day you find out.
uses: Treats high blood pressure and heart failure.
dosage: For blood pressure, people not on a water tablet start with 10 or 20 mg once a day. Most end up on 20 to 80 mg a day. Heart failure starts lower.
doseFacts:
  - { label: Blood pressure start, value: 10–20 mg }
  - { label: Taken, value: Once a day }
interactions: It is ruled out with sacubitril, and with aliskiren in diabetes. It raises lithium and potassium levels, and the magnesium in the tablets blocks tetracycline.
warnings: Call an ambulance for swelling of the face or throat, and never take it if an ACE inhibitor has caused that before. Report faintness, yellow skin or a nagging cough.
pregnancy: From mid-pregnancy it can shut down the baby's kidneys. Another medicine is needed.
breastfeeding: The amount in milk is small. Ask first if the baby is newborn or premature.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [kidney_disease]
