name: Deferasirox
ingredients: [deferasirox]
route: oral
class: Iron remover
category: blood
otherNames: []
brands: [Jadenu, Exjade, Desirox]
setId: fee89140-fff1-4443-9f42-24ac004fcda1
boxedWarning: It can cause kidney failure, liver failure and bleeding in the gut, each sometimes fatal. Blood tests are needed at least monthly.
uses: Removes the excess iron left by repeated transfusions or thalassaemia, from the age of two.
dosage: After transfusions, film-coated tablets and granules start at 14 mg per kg once a day. Tablets that dissolve in water are dosed differently, so do not swap them milligram for milligram.
doseFacts:
  - { label: Usual start, value: 14 mg/kg }
  - { label: Taken, value: Once a day }
interactions: It raises theophylline, tizanidine, repaglinide and busulfan, and may weaken hormonal contraception. Rifampin, phenytoin and cholestyramine lower it. Blood thinners and anti-inflammatories add to the bleeding risk.
warnings: Black stools, much less urine, yellow skin or a blistering rash needs urgent care. Call your team during vomiting or diarrhoea, especially in a child. Hearing and sight are checked yearly. It is not for people with poor kidney function, very low platelets, advanced cancer or high-risk myelodysplasia, or who are very frail.
pregnancy: It harmed the young of animals, so your specialist will want to review it.
breastfeeding: Breastfeeding is not advised, as the baby could be seriously affected.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Have it before eating, or with no more than a small, low-fat meal.
cautionWith: [kidney_disease, liver_disease, stomach_ulcer, cancer]
