name: Galantamine
ingredients: [galantamine]
route: oral
class: Dementia medicine
category: nerves
otherNames: [galanthamine]
brands: [Razadyne, Reminyl, Gatalin XL]
setId: 0f74a146-f6ee-4910-82a3-177153526dd0
uses: Helps with thinking and memory in mild to moderate Alzheimer's disease.
dosage: Slow-release capsules start at 8 mg each morning with food. At gaps of 4 weeks or more this rises to 16 mg, and sometimes to 24 mg if the kidneys and liver work well. Drink enough through the day.
doseFacts:
  - { label: Starting dose, value: 8 mg }
  - { label: Daily limit, value: 24 mg }
interactions: Medicines such as oxybutynin cancel its effect. Tell an anaesthetist, because it prolongs some muscle relaxants.
warnings: Any new rash needs a doctor before the next dose. It can slow the heart, so report fainting, and also black stools, wheezing or trouble passing urine.
pregnancy: There are no adequate studies in women.
breastfeeding: Effects on milk and on a nursing baby are unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [stomach_ulcer, asthma, copd, heart_disease, kidney_disease, liver_disease]
