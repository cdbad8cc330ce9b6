name: Eltrombopag
ingredients: [eltrombopag]
route: oral
class: Platelet booster
category: blood
otherNames: []
brands: [Promacta, Revolade, Alvaiz]
setId: 7714a0ed-34bb-46e6-a0a5-b363908b22c2
boxedWarning: It can seriously damage the liver, particularly in people being treated for hepatitis C. Liver tests are needed throughout.
uses: Raises a low platelet count in immune thrombocytopenia, hepatitis C and severe aplastic anaemia.
dosage: For immune thrombocytopenia from age 6, it starts at 50 mg once a day, or 25 mg with East or Southeast Asian ancestry or liver disease. Counts guide the dose, up to 75 mg. Alvaiz has different strengths, and these figures do not apply to it.
doseFacts:
  - { label: Usual start, value: 50 mg }
  - { label: Taken, value: Once a day }
interactions: 'Antacids, iron, calcium and zinc block it: take it two hours before them or four hours after. It raises the level of statins.'
warnings: A swollen leg, chest pain or breathlessness may be a clot. Report yellow skin or cloudy sight. Platelets can drop sharply when it ends.
pregnancy: Animal studies showed harm at high doses, and human reports are few.
breastfeeding: The label advises against breastfeeding on it.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Keep dairy and other calcium-rich foods as far from it as antacids.
cautionWith: [liver_disease, blood_clots]
