name: Cefprozil
ingredients: [cefprozil]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Cefzil]
setId: 8e3943b5-8c30-4c81-bcfa-aeaaa1d75fb4
uses: Treats bacterial infections of the ear, throat, sinuses, chest and skin.
dosage: From age 13, it is 250 or 500 mg every 12 hours, or 500 mg once a day, for 10 days. Children from 6 months are dosed by weight.
doseFacts:
  - { label: Course, value: 10 days }
interactions: Aminoglycoside antibiotics with it can strain the kidneys, and probenecid doubles its level.
warnings: A cephalosporin allergy rules it out, and a penicillin allergy needs mentioning. Get emergency help for hives with breathing trouble, and see a doctor for severe diarrhoea.
pregnancy: Animal studies found no harm, and its relatives are commonly used.
breastfeeding: A tiny share of the dose reaches milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
