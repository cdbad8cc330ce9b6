name: Sacubitril with valsartan
ingredients: [sacubitril, valsartan]
route: oral
class: Heart failure medicine
category: heart
otherNames: [sacubitril, ARNI]
brands: [Entresto]
setId: 44db8114-622e-41f6-96a1-447d47b0267c
boxedWarning: It can cause injury or death to an unborn baby. If you become pregnant, contact your heart team at once so that it can be replaced.
uses: Helps people with long-term heart failure live longer and stay out of hospital.
dosage: Adults usually start on the 49/51 mg tablet twice a day, moving to 97/103 mg twice a day after 2 to 4 weeks; some start lower. When changing from an ACE inhibitor, leave 36 hours between the two.
doseFacts:
  - { label: 'Start, twice a day', value: 49/51 mg }
  - { label: 'Target, twice a day', value: 97/103 mg }
interactions: With an ACE inhibitor it can cause life-threatening swelling, and it should not be added to another angiotensin blocker or aliskiren. Spironolactone and potassium supplements raise potassium. Anti-inflammatories strain the kidneys, and lithium can become toxic.
warnings: Call an ambulance if your face, tongue or throat swells; anyone who has had that on a similar medicine must not take it. It can cause low blood pressure, and kidney function and potassium need regular tests.
pregnancy: From mid-pregnancy it damages the baby's kidneys and can be fatal. Discuss contraception and any plans to conceive with your cardiologist.
breastfeeding: Breastfeeding is not recommended, as it could seriously affect the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Do not use potassium-based salt substitutes.
cautionWith: [kidney_disease, liver_disease]
