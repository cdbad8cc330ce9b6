name: Labetalol
ingredients: [labetalol]
route: oral
class: Alpha and beta blocker
category: heart
otherNames: []
brands: [Trandate, Normodyne, Presolol, Labebet]
setId: 63db5b00-e864-4b2d-84f2-00bf35211b9b
uses: Lowers high blood pressure, and is a usual first choice for this in pregnancy.
dosage: Start with 100 mg twice a day. It can be raised every 2 or 3 days, and most people settle on 200 to 400 mg twice a day. Severe cases need more, sometimes in three doses.
doseFacts:
  - { label: Start, value: 100 mg }
  - { label: Usual dose, value: 200–400 mg }
  - { label: How often, value: Twice a day }
interactions: Verapamil, diltiazem and digoxin can slow the heart too much with it. It blocks asthma relievers and hides low blood sugar. Cimetidine raises its level.
warnings: It must not be used with asthma, a very slow pulse, serious heart block or uncontrolled heart failure. Rarely it injures the liver, so report itching, dark urine or yellow skin. Dizziness and a tingling scalp are common; do not stop it abruptly.
pregnancy: It is widely used in pregnancy, although the label is more reserved and asks doctors to weigh benefit against risk. The newborn may be checked for a slow pulse, weak breathing, and low blood pressure or sugar.
breastfeeding: Only a tiny fraction of the dose enters milk, though the label still advises care.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [asthma, copd, heart_failure, liver_disease, diabetes]
