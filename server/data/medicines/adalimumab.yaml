name: Adalimumab
ingredients: [adalimumab]
route: injection
class: TNF-blocking biologic
category: immune_system
otherNames: []
brands:
  - Humira
  - Amjevita
  - Amgevita
  - Hyrimoz
  - Idacio
  - Imraldi
  - Hadlima
  - Cyltezo
  - Yuflyma
  - Simlandi
  - Hulio
  - Abrilada
  - Yusimry
  - Exemptia
setId: d7862491-2634-4402-b001-dcc1abf8dd58
boxedWarning: It raises the risk of serious, sometimes fatal infections, including tuberculosis. Lymphoma and other cancers have occurred, also in children and teenagers.
uses: Calms inflammation in several kinds of arthritis, Crohn's disease, ulcerative colitis, psoriasis and related conditions.
dosage: For arthritis, adults inject 40 mg under the skin every other week. Crohn's disease begins with 160 mg, then 80 mg on day 15, then 40 mg every other week from day 29. Children are dosed by weight.
doseFacts:
  - { label: Adult arthritis dose, value: 40 mg }
  - { label: How often, value: Every other week }
interactions: Abatacept, anakinra and other biologics add to the infection risk. Avoid live vaccines. It is often given with methotrexate on purpose.
warnings: Call your team before injecting if you have a fever or an infection. Also report numbness, changes in sight, easy bruising or new breathlessness. It can reawaken hepatitis B.
pregnancy: Studies have not reliably linked it to birth defects. It crosses the placenta late on, so tell the baby's doctor before any live vaccine.
breastfeeding: Only traces appear in milk, and no harm to babies has been reported.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [weak_immune_system, heart_failure, cancer]
