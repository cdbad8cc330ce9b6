name: Bempedoic acid with ezetimibe
ingredients: [bempedoic acid, ezetimibe]
route: oral
class: Cholesterol medicine
category: heart
otherNames: []
brands: [Nexlizet, Nustendi]
setId: 3fa2108c-0300-47b8-9d34-f762af7c93c6
uses: Lowers LDL cholesterol, with a statin or when statins cannot be taken.
dosage: Swallow one 180/10 mg tablet a day. Cholesterol is rechecked within 8 to 12 weeks.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: It raises simvastatin and pravastatin, whose doses are then limited. Take it two hours before a bile acid binder or four hours after.
warnings: It raises uric acid and can bring on gout. Pain or swelling in a tendon may precede a tear, so rest it and call your prescriber.
pregnancy: Cholesterol treatment is normally paused; ask your prescriber promptly.
breastfeeding: Both medicines have been detected in milk.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
