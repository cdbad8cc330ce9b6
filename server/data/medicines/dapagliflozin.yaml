name: Dapagliflozin
ingredients: [dapagliflozin]
route: oral
class: SGLT2 inhibitor
category: diabetes
otherNames: []
brands: [Farxiga, Forxiga]
setId: 8296f538-4c23-4d6c-be53-8005b83c24b7
uses: Lowers blood sugar in type 2 diabetes and cuts hospital stays for heart failure. It is also prescribed to protect the kidneys.
dosage: For blood sugar, adults start on 5 mg once a day and may go up to 10 mg. To protect the heart, the dose is 10 mg once a day.
doseFacts:
  - { label: Adult dose, value: 5–10 mg }
  - { label: How often, value: Once a day }
interactions: Insulin and sulfonylureas may need lowering to prevent hypos. Water tablets add to dehydration, and lithium levels can fall.
warnings: 'Ketoacidosis can occur with normal sugar readings: sickness, belly pain or rapid breathing needs emergency care. Ask about pausing it for illness, fasting or surgery. Genital thrush is common, but pain there with fever is urgent.'
pregnancy: It is not recommended in the second or third trimester, after kidney damage in animal studies.
breastfeeding: Breastfeeding is not advised, because it could affect the baby's developing kidneys.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Binge drinking raises the risk of ketoacidosis.
