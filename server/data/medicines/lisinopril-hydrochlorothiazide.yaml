name: Lisinopril with hydrochlorothiazide
ingredients: [hydrochlorothiazide, lisinopril]
route: oral
class: ACE inhibitor with diuretic
category: heart
otherNames: [lisinopril HCTZ]
brands: [Zestoretic, Prinzide, Carace Plus]
setId: d7214539-6c3d-466a-a474-6fde096fa182
boxedWarning: The lisinopril in it can seriously harm or kill an unborn baby. Tell your prescriber the day you learn you are pregnant.
uses: Treats high blood pressure that one medicine alone has not controlled.
dosage: People usually start on one tablet a day holding 10 or 20 mg of lisinopril and 12.5 mg of hydrochlorothiazide. The water tablet part is not raised for 2 to 3 weeks.
doseFacts:
  - { label: Lisinopril start, value: 10 or 20 mg }
  - { label: Diuretic start, value: 12.5 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with sacubitril, or with aliskiren in diabetes. Lithium can build up, anti-inflammatories can injure the kidneys, and potassium supplements or spironolactone can raise potassium.
warnings: Call an ambulance if your lips, tongue or throat swell. Sudden eye pain also needs urgent care. Ask for same-day advice if vomiting or diarrhoea dries you out, and mention a lasting cough. The label rules it out if you have ever had swelling of the face or throat (angioedema) or a sulfa allergy.
pregnancy: It can cause kidney failure in the baby, so it needs replacing as early as possible.
breastfeeding: The diuretic enters milk and lisinopril is unstudied; the label advises a different treatment.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Check before using a potassium salt substitute.
alcohol: Alcohol increases light-headedness.
cautionWith: [kidney_disease, liver_disease]
