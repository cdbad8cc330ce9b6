name: Potassium chloride
ingredients: [potassium chloride]
route: oral
class: Potassium supplement
category: supplements
otherNames: [KCl, potassium]
brands: [Klor-Con, K-Tab, K-Dur, Micro-K, Slow-K, Kay-Cee-L, Span-K, Pokonza, Klor-Con M]
setId: f704b746-ab75-4484-8704-5baa94a07750
uses: Treats or prevents low potassium, often caused by water tablets.
dosage: About 20 mEq a day prevents a low level, and 40 to 100 mEq a day treats one, guided by blood tests. Take no more than 20 mEq at a time, and do not chew or suck slow-release tablets.
doseFacts:
  - { label: 'To prevent, daily', value: 20 mEq }
  - { label: 'To treat, daily', value: 40–100 mEq }
  - { label: Most at one time, value: 20 mEq }
interactions: With spironolactone, amiloride or triamterene, potassium can rise enough to stop the heart. ACE inhibitors, angiotensin blockers and anti-inflammatories raise it too. Medicines that slow the gut, such as oxybutynin, make ulcers from the tablets likelier.
warnings: It must not be taken when potassium is already high, nor as tablets if the gullet or gut is narrowed or very slow. A high level may give no warning, so keep your blood test appointments, especially with kidney disease. Get urgent care for muscle weakness, an irregular pulse, severe belly pain, black stools or a tablet that sticks in the throat.
pregnancy: Keeping your potassium in the normal range is not expected to harm the baby.
breastfeeding: Potassium is a normal part of milk, and the supplement barely changes it.
pregnancyRisk: low
breastfeedingRisk: low
food: Take it with a meal and a full glass of water, and avoid potassium salt substitutes.
cautionWith: [kidney_disease, stomach_ulcer]
