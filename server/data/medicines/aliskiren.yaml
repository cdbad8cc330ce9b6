name: Aliskiren
ingredients: [aliskiren]
route: oral
class: Renin inhibitor
category: heart
otherNames: []
brands: [Tekturna, Rasilez]
setId: 3dd61fa5-1620-4ebf-bbdb-ede29b92fce2
boxedWarning: It can injure or kill an unborn baby. Contact your prescriber as soon as you know you are pregnant.
uses: Lowers high blood pressure.
dosage: The start is 150 mg once a day, raised to 300 mg if needed. Most of the effect shows within 2 weeks.
doseFacts:
  - { label: Usual start, value: 150 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 300 mg }
interactions: People with diabetes must not combine it with an ACE inhibitor or a sartan, and others should avoid that too. Avoid ciclosporin and itraconazole. Anti-inflammatories can harm the kidneys with it.
warnings: Swelling of the face, tongue or throat is an emergency. Blood tests check your kidneys and potassium. Dehydration can make your pressure drop too far.
pregnancy: It damages the baby's kidneys, lungs and skull, chiefly after the first three months. You need a different medicine without delay.
breastfeeding: Not advised, as it could affect a baby's blood pressure and kidneys.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Fatty meals cut how much is absorbed, so keep the same routine with food each day.
cautionWith: [kidney_disease]
