name: Fesoterodine
ingredients: [fesoterodine]
route: oral
class: Bladder relaxant
category: urinary
otherNames: []
brands: [Toviaz]
setId: 1d3fdfcf-7406-4be0-90e9-b10c9257bf69
uses: Calms an overactive bladder, so that you go less often and leak less.
dosage: Adults swallow 4 mg whole once a day, rising to 8 mg if needed. Severe kidney disease keeps it at 4 mg.
doseFacts:
  - { label: Usual start, value: 4 mg }
  - { label: Daily limit, value: 8 mg }
interactions: With ketoconazole, itraconazole or clarithromycin the dose stays at its lowest. Other drying medicines worsen constipation and dry mouth.
warnings: Get emergency care for a swollen face or throat, or if you cannot pass urine. It is not for people with a stomach that does not empty, uncontrolled glaucoma or a tolterodine allergy, and it can worsen myasthenia.
pregnancy: No studies have been done in pregnancy.
breastfeeding: It is not known whether it gets into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease]
