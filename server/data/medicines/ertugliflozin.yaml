name: Ertugliflozin
ingredients: [ertugliflozin]
route: oral
class: SGLT2 inhibitor for blood sugar
category: diabetes
otherNames: []
brands: [Steglatro]
setId: e6f3e718-bb99-48f1-ab94-b9f0af05fed6
uses: Lowers blood sugar in adults with type 2 diabetes, by passing it into the urine.
dosage: Take 5 mg each morning, rising to 15 mg if needed. Your team will pause it at least 4 days before surgery.
doseFacts:
  - { label: Usual start, value: 5 mg }
  - { label: Daily limit, value: 15 mg }
interactions: Insulin and sulfonylureas can cause lows with it. Diuretics add to dehydration, and lithium levels can fall.
warnings: Nausea with belly pain or fast breathing may be ketoacidosis, whatever your sugar reads. Genital pain or swelling with fever is an emergency. Check your feet, and report sores early.
pregnancy: It may affect the baby's kidneys from the fourth month on.
breastfeeding: The label does not recommend breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Heavy drinking can trigger ketoacidosis.
cautionWith: [kidney_disease]
