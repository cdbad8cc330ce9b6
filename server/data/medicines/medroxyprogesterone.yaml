name: Medroxyprogesterone
ingredients: [medroxyprogesterone]
route: oral
class: Progestogen hormone
category: womens_health
otherNames: [medroxyprogesterone acetate]
brands: [Provera, Cycrin, Climanor, Meprate, Deviry, Ralovera]
setId: a586be28-96af-4fed-a13f-9b94fd4c7405
boxedWarning: Taken with oestrogen after the menopause, it was linked to more clots, strokes, heart attacks, breast cancer and dementia. The combination should not be used to prevent heart disease or dementia.
uses: Brings on missed periods, controls irregular bleeding caused by hormones, and protects the womb during oestrogen therapy.
dosage: For missed or irregular periods, take 5 or 10 mg a day for 5 to 10 days. A bleed usually follows three to seven days after the last tablet.
doseFacts:
  - { label: Dose, value: 5–10 mg a day }
  - { label: Course, value: 5–10 days }
interactions: Rifampicin, carbamazepine, phenytoin and St John's wort may make it less effective.
warnings: The tablets are not a contraceptive. Get emergency care for chest pain, a swollen leg or sudden loss of sight. It is unsuitable after a clot, stroke, heart attack or breast cancer, or with liver disease or bleeding that has not been looked into.
pregnancy: It should not be taken in pregnancy, so have a test first if your period is late.
breastfeeding: Some passes into milk, and the label for these tablets advises against taking them while nursing.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, liver_disease, cancer]
