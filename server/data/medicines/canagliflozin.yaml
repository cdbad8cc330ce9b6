name: Canagliflozin
ingredients: [canagliflozin]
route: oral
class: SGLT2 inhibitor
category: diabetes
otherNames: []
brands: [Invokana]
setId: b9057d3b-b104-4f09-8a61-c61ef9d4a3f3
uses: Lowers blood sugar in type 2 diabetes, and protects the heart and kidneys of those at risk.
dosage: Take 100 mg once a day before your first meal. It may be raised to 300 mg for sugar control if your kidneys work well enough.
doseFacts:
  - { label: Usual start, value: 100 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 300 mg }
interactions: Hypos are likelier with insulin or a sulfonylurea, and dehydration with water tablets. Rifampicin and phenytoin weaken it. It may raise digoxin and lower lithium levels.
warnings: Vomiting, belly pain or fast breathing can be ketoacidosis, even with normal sugar, and is an emergency. So is pain or swelling around the genitals with fever. Check your feet daily, as amputations were more common on it.
pregnancy: Not advised after the first three months, because it may damage the baby's kidneys. Ask early about switching.
breastfeeding: Not advised, as a baby's kidneys are still maturing.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Heavy drinking can set off ketoacidosis.
