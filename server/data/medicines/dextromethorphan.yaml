name: Dextromethorphan
ingredients: [dextromethorphan]
route: oral
class: Cough suppressant
category: allergy_and_colds
otherNames: [DXM, dextromethorphan polistirex]
brands: [Delsym, Robitussin Dry Cough, Robitussin Long-Acting Cough, Robafen Cough, Bisolvon Dry, RoboTablets]
setId: 2543912b-e6dd-46ca-8f0e-12603f6c28a7
isOverTheCounter: true
uses: Quietens a dry, tickly cough from a cold.
dosage: With the 12-hour liquid, the dose from age 12 is 10 mL every 12 hours. Ages 6 to under 12 take 5 mL, and ages 4 to under 6 take 2.5 mL. Never give it under age 4; other syrups have different doses.
doseFacts:
  - { label: '12-hour liquid, 12+', value: 10 mL }
  - { label: Every, value: 12 h }
  - { label: Daily limit, value: 20 mL }
interactions: Do not take it with an MAOI or for 2 weeks after one. Other antidepressants can raise its level or cause serotonin syndrome, so ask first.
warnings: See a doctor if the cough lasts over 7 days or comes with fever, rash or a lot of phlegm. Large overdoses are dangerous.
pregnancy: It has been widely used without a clear sign of harm. The label says to ask first, and a pharmacist can pick an alcohol-free product.
breastfeeding: Amounts in milk are thought to be very small, although the pack advises checking before you take it.
pregnancyRisk: low
breastfeedingRisk: low
