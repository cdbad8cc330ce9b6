name: Abatacept
ingredients: [abatacept]
route: injection
class: Immune-calming biologic
category: immune_system
otherNames: []
brands: [Orencia]
setId: 0836c6ac-ee37-5640-2fed-a3185a0b16eb
uses: Reduces joint inflammation in rheumatoid, psoriatic and juvenile arthritis.
dosage: Adults inject 125 mg under the skin once a week. It can instead be given as a drip, dosed by weight and repeated every 4 weeks after the first few. Children's doses also go by weight.
doseFacts:
  - { label: Adult injection, value: 125 mg }
  - { label: How often, value: Once a week }
interactions: Serious infections are more likely with TNF blockers such as adalimumab; other biologics and JAK inhibitors are also not advised. Live vaccines must wait until 3 months after treatment.
warnings: You are tested for tuberculosis and hepatitis beforehand. Report a fever or other sign of infection promptly, and get emergency help for swelling or trouble breathing. COPD may flare more often.
pregnancy: Too few pregnancies have been studied to know the risk. Talk it over with your rheumatologist.
breastfeeding: Whether it reaches human milk has not been established.
pregnancyRisk: unknown
breastfeedingRisk: unknown
isWeekly: true
cautionWith: [copd, weak_immune_system]
