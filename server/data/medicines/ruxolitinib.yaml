name: Ruxolitinib
ingredients: [ruxolitinib]
route: oral
class: JAK inhibitor for blood disorders
category: cancer
otherNames: []
brands: [Jakafi, Jakavi]
setId: f1c82580-87ae-11e0-bc84-0002a5d5c51b
uses: Treats myelofibrosis, polycythaemia vera and graft-versus-host disease.
dosage: For myelofibrosis the platelet count sets the starting dose, from 5 to 20 mg twice a day. Extended-release tablets have other strengths, and are taken once. Counts are repeated every 2 to 4 weeks until it is settled.
interactions: Fluconazole, ketoconazole and clarithromycin raise its level, so the dose is cut.
warnings: Symptoms can return violently if it is interrupted, so do not run out. Fever, shingles, bleeding, chest pain or a swollen leg needs urgent care. Have your skin checked for cancers.
pregnancy: High doses harmed animal young, and there are no human studies.
breastfeeding: Breastfeeding is advised against.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [weak_immune_system, kidney_disease, liver_disease, blood_clots, heart_disease]
