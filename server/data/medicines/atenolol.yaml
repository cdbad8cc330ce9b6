name: Atenolol
ingredients: [atenolol]
route: oral
class: Beta blocker
category: heart
otherNames: []
brands: [Tenormin, Aten, Noten]
setId: 70d7a585-7a46-4eac-b2b5-2ac5b98d9882
boxedWarning: Stopping abruptly can bring on severe angina, a heart attack or a dangerous rhythm. Any stop should be gradual and supervised.
uses: Lowers blood pressure, prevents angina and protects the heart after a heart attack.
dosage: Adults start on 50 mg once a day, raised to 100 mg if needed. Angina occasionally takes 200 mg. Older people and those with kidney disease may need less.
doseFacts:
  - { label: Usual dose, value: 50–100 mg }
  - { label: How often, value: Once a day }
interactions: Verapamil, diltiazem, digoxin, amiodarone and disopyramide can slow the heart too far. Coming off clonidine while on it can send blood pressure soaring.
warnings: It is not for people with heart block, an already slow pulse or uncontrolled heart failure. Seek care for fainting, a very slow pulse, wheezing or new ankle swelling. It can mask the racing heart that warns of low blood sugar.
pregnancy: It can restrict the baby's growth and slow a newborn's heart. Ask promptly about switching, but do not stop by yourself.
breastfeeding: It concentrates in milk and has slowed babies' heart rates, with premature babies most at risk.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [asthma, copd, heart_failure, diabetes, kidney_disease]
