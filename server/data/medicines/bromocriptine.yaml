name: Bromocriptine
ingredients: [bromocriptine]
route: oral
class: Dopamine agonist
category: hormones
otherNames: [bromocriptine mesylate]
brands: [Parlodel, Cycloset]
setId: d69003ee-0b6f-47a9-834e-ba59c02f566c
uses: Lowers high prolactin, which can stop periods or cause infertility. It also treats acromegaly and Parkinson's disease.
dosage: For high prolactin, adults start on 1.25 to 2.5 mg once a day. It is raised step by step, usually to between 2.5 and 15 mg a day. Cycloset, for diabetes, has different tablets and doses.
doseFacts:
  - { label: Prolactin start, value: 1.25–2.5 mg }
  - { label: How often, value: Once a day }
interactions: Antipsychotics and metoclopramide work against it. Clarithromycin, azole antifungals and ritonavir raise its level. Avoid other ergot medicines.
warnings: It must not be used with uncontrolled blood pressure, heart valve disease or past scarring around the heart or lungs. It can cause faintness, sudden sleep and compulsive urges. Long use may scar heart valves or lungs, so report breathlessness. A severe headache or change in sight is an emergency, especially after childbirth.
pregnancy: It is usually withdrawn once pregnancy is confirmed, so tell your specialist promptly.
breastfeeding: It suppresses milk and should be avoided. Using it to dry up milk has caused strokes and fits.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Take it with food; many people vomit if they take it fasting.
alcohol: Alcohol can worsen its side effects.
cautionWith: [high_blood_pressure, heart_disease]
