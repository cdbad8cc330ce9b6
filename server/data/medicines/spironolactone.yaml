name: Spironolactone
ingredients: [spironolactone]
route: oral
class: Potassium-sparing water tablet
category: heart
otherNames: []
brands: [Aldactone, CaroSpir, Spiractin]
setId: 0fed2822-3a03-4b64-9857-c682fcd462bc
uses: Treats heart failure, stubborn high blood pressure, fluid build-up from liver or kidney disease, and excess aldosterone. It is also prescribed to women for acne.
dosage: For heart failure, adults start on 25 mg once a day and may go up to 50 mg. Blood pressure needs 25 to 100 mg a day, and fluid build-up 25 to 200 mg. Take it always with food or always without; these are tablet doses, and the liquid's are different.
doseFacts:
  - { label: 'Heart failure, daily', value: 25–50 mg }
  - { label: 'Blood pressure, daily', value: 25–100 mg }
interactions: Eplerenone must not be added, and potassium supplements, trimethoprim, ACE inhibitors, angiotensin blockers and anti-inflammatories all raise potassium further. It can make lithium build up.
warnings: High potassium can stop the heart, so keep your blood tests and get urgent care for marked weakness or an uneven pulse. Ask for advice if you become dehydrated. It is ruled out by Addison's disease or an already high potassium level, and can cause tender, enlarged breasts.
pregnancy: It blocks male hormones and might affect the development of a baby boy. Ask your prescriber promptly about an alternative.
breastfeeding: Only a trace of its active form reaches milk, too little to be expected to matter.
pregnancyRisk: caution
breastfeedingRisk: low
food: Avoid salt substitutes containing potassium.
cautionWith: [kidney_disease]
