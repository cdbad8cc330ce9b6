name: Enalapril
ingredients: [enalapril]
route: oral
class: ACE inhibitor
category: heart
otherNames: [enalapril maleate]
brands: [Vasotec, Innovace, Epaned, Renitec, Envas, Lotrial, Glioten]
setId: 3fbc6cce-7ad5-49d5-9705-5f66ef92d544
boxedWarning: It can seriously harm or kill an unborn baby. Tell your prescriber the moment you know you are pregnant.
uses: Treats high blood pressure and heart failure.
dosage: For blood pressure, adults start on 5 mg once a day and usually need 10 to 40 mg daily. The start is 2.5 mg with heart failure, weak kidneys or a water tablet.
doseFacts:
  - { label: Blood pressure start, value: 5 mg }
  - { label: Daily limit, value: 40 mg }
interactions: It must not be combined with sacubitril, or with aliskiren in diabetes. Potassium and spironolactone can raise potassium dangerously. Sartans and anti-inflammatories strain the kidneys, and lithium may build up.
warnings: Swelling of the face, tongue or throat can happen at any time and needs an ambulance; anyone who has had such swelling (angioedema) should not take it. A tickly cough is common. Have your kidneys and potassium checked.
pregnancy: It can cause kidney failure and skull and lung problems in the baby, so it must be replaced quickly.
breastfeeding: Only traces reach milk. The US label advises against combining it with breastfeeding, but it is a usual choice for blood pressure after birth; ask first if your baby was premature.
pregnancyRisk: avoid
breastfeedingRisk: low
food: Do not use potassium-based salt substitutes.
cautionWith: [kidney_disease]
