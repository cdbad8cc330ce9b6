name: Desloratadine
ingredients: [desloratadine]
route: oral
class: Non-drowsy antihistamine
category: allergy_and_colds
otherNames: []
brands: [Clarinex, Neoclarityn, Aerius, Desalex, Aviant]
setId: c671342e-69a2-4ca5-abc2-8166ed4240d4
uses: Relieves hay fever, year-round nasal allergy and long-lasting hives.
dosage: From age 12, take 5 mg once a day. Ages 6 to 11 take 2.5 mg, and children from 12 months to 5 years take 1.25 mg as a liquid. Adults with liver or kidney disease start with a tablet every other day.
doseFacts:
  - { label: Age 12 and over, value: 5 mg }
  - { label: How often, value: Once a day }
interactions: Ketoconazole, erythromycin and fluoxetine raise its level a little, without causing problems in studies.
warnings: Avoid it if you are allergic to loratadine. Swelling or breathlessness after a dose needs emergency care.
pregnancy: The data are too limited to be sure; animal studies showed no birth defects.
breastfeeding: It passes into milk, and effects on babies have been little studied. The label advises weighing the medicine against breastfeeding, so ask a pharmacist.
pregnancyRisk: unknown
breastfeedingRisk: unknown
