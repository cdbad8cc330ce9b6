name: Cephalexin
ingredients: [cephalexin]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: [cefalexin]
brands: [Keflex, Ceporex, Daxbia, Sporidex, Ibilex, Phexin]
setId: 02b5cd6f-3df8-43c1-879d-217fcf55231a
uses: Treats bacterial infections of the skin, urinary tract, airways, ears and bones.
dosage: From age 15, the usual dose is 250 mg every 6 hours or 500 mg every 12 hours, for 7 to 14 days. Severe infections may take up to 4 g a day. Children over 1 year usually take 25 to 50 mg per kg a day, divided.
doseFacts:
  - { label: 'Usual, age 15 and over', value: 500 mg }
  - { label: Every, value: 12 h }
interactions: It can raise metformin levels, so watch for low sugar. Probenecid is not advised with it.
warnings: Do not take it if you are allergic to cephalosporins, and tell the prescriber if you react to penicillin. Call an ambulance for throat swelling or wheeze, and a doctor for watery diarrhoea that persists.
pregnancy: It has been used for decades without any sign of harm to the baby.
breastfeeding: Less than a hundredth of your dose, weight for weight, reaches the baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
