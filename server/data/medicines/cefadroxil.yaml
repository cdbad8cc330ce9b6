name: Cefadroxil
ingredients: [cefadroxil]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Duricef, Baxan, Odoxil, Duracef]
setId: 4fb524c1-f985-2a8f-e063-6394a90aab7f
uses: Treats bacterial infections of the urine, skin and throat.
dosage: Adults take 1 or 2 g a day, in one dose or two. Children usually have 30 mg per kg a day. A strep throat needs the full 10 days.
doseFacts:
  - { label: 'Adults, each day', value: 1–2 g }
interactions: It has few interactions, though like other antibiotics it can unsettle warfarin.
warnings: People allergic to cephalosporins must not take it, and some who react to penicillin react to this too. Call an ambulance for swelling or wheezing. Severe diarrhoea needs a doctor, even weeks later.
pregnancy: Animal studies showed no harm, and its class is widely used in pregnancy.
breastfeeding: Small amounts pass into milk and seldom trouble a baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
