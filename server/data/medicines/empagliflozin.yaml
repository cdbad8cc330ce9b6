name: Empagliflozin
ingredients: [empagliflozin]
route: oral
class: SGLT2 inhibitor
category: diabetes
otherNames: []
brands: [Jardiance]
setId: faf3dd6a-9cd0-39c2-0d2e-232cb3f67565
uses: Treats type 2 diabetes, heart failure and chronic kidney disease.
dosage: Take 10 mg each morning, with or without food. For blood sugar, from age 10, it may be raised to 25 mg.
doseFacts:
  - { label: Usual dose, value: 10 mg }
  - { label: How often, value: Each morning }
  - { label: Daily limit, value: 25 mg }
interactions: Water tablets add to fluid loss. Insulin and sulfonylureas raise the risk of hypos, and lithium levels may drop.
warnings: Nausea, belly pain, drowsiness or deep breathing may be ketoacidosis, whatever your sugar reads, and is an emergency. Get urgent care too for a foot sore, or genital pain with fever. Ask for a plan for sick days and surgery. It is not advised in type 1 diabetes.
pregnancy: It affected developing kidneys in animals and is not advised after the first trimester. See your prescriber early.
breastfeeding: Not advised, given the possible risk to an infant's kidneys.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Drinking heavily makes ketoacidosis more likely.
