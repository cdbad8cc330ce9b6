name: Triamterene with hydrochlorothiazide
ingredients: [hydrochlorothiazide, triamterene]
route: oral
class: Potassium-sparing diuretic combination
category: heart
otherNames: [co-triamterzide, triamterene HCTZ]
brands: [Dyazide, Maxzide]
setId: f824b6ba-bd1c-41a8-8f6f-ad507b48f3e0
boxedWarning: Potassium can rise to a fatal level, especially in people who are older, very ill, diabetic or have kidney disease. It must be tested at the start, after dose changes and during illness.
uses: Treats high blood pressure or swelling in people who lose too much potassium on an ordinary water tablet.
dosage: The usual dose is one or two capsules together, once a day. Tablet versions come in other strengths, so follow your own prescription.
doseFacts:
  - { label: Capsules, value: One or two }
  - { label: How often, value: Once a day }
interactions: Do not add spironolactone, amiloride or potassium supplements. ACE inhibitors and medicines such as losartan raise potassium too. Indometacin can cause kidney failure with it, and lithium can become toxic.
warnings: Tingling, heavy limbs or a slow pulse needs urgent care, as does sudden eye pain. It can cause kidney stones and gout, and is unsuitable with poor kidney function or a sulfa allergy.
pregnancy: Both ingredients cross the placenta, and triamterene works against folate. Ask about an alternative.
breastfeeding: The label advises against nursing on it, as at least one ingredient enters milk.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Do not use salt substitutes that contain potassium.
cautionWith: [kidney_disease, diabetes, liver_disease]
