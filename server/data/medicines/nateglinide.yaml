name: Nateglinide
ingredients: [nateglinide]
route: oral
class: Mealtime tablet for blood sugar
category: diabetes
otherNames: []
brands: [Starlix]
setId: 0ccf9b07-3c21-482d-abeb-a06ceb482c7b
uses: Lowers blood sugar after meals in type 2 diabetes.
dosage: Take 120 mg up to 30 minutes before each of three meals, or 60 mg if you are near your target. No meal means no dose.
doseFacts:
  - { label: Usual dose, value: 120 mg }
  - { label: Taken, value: Before meals }
interactions: Fluconazole, amiodarone, anti-inflammatories and MAO inhibitors make lows likelier, and beta blockers hide them. Steroids and rifampin weaken it.
warnings: Carry glucose for shakiness, sweating or confusion. A severe low can cause a seizure, and needs an ambulance.
pregnancy: It is little studied, and usually exchanged for insulin.
breastfeeding: It is not advised, since it could lower the baby's blood sugar.
pregnancyRisk: unknown
breastfeedingRisk: avoid
alcohol: Drinking can bring on a low.
cautionWith: [liver_disease, kidney_disease]
