name: Captopril
ingredients: [captopril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Capoten, Noyada, Capotena]
setId: 1395ba5b-2fc9-41ff-9c43-e0740d781dee
boxedWarning: Use in pregnancy can harm or kill the baby. Call your prescriber as soon as a pregnancy is known.
uses: Treats high blood pressure and heart failure, and protects the heart after a heart attack and the kidneys in diabetes.
dosage: For blood pressure, adults start on 25 mg two or three times a day, raised to 50 mg each time if needed. The daily total must never pass 450 mg.
doseFacts:
  - { label: Blood pressure start, value: 25 mg }
interactions: It must not be taken with sacubitril, or with aliskiren in diabetes. Sartans, potassium, spironolactone, lithium and anti-inflammatories all need care.
warnings: A swollen face, tongue or throat needs an ambulance; never take it if an ACE inhibitor has caused that before. Report a sore throat or fever, as it can rarely lower white cells. A dry cough is common.
pregnancy: It can cause kidney failure and poor growth in the baby, so it is replaced as early as possible.
breastfeeding: Milk holds about a hundredth of the blood level. The label is more cautious and advises against breastfeeding during treatment, so ask your prescriber, above all if your baby is newborn or premature.
pregnancyRisk: avoid
breastfeedingRisk: low
food: Take it an hour before meals, and avoid potassium salt substitutes.
cautionWith: [kidney_disease]
