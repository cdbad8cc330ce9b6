name: Glipizide
ingredients: [glipizide]
route: oral
class: Sulfonylurea for blood sugar
category: diabetes
otherNames: []
brands: [Glucotrol, Glucotrol XL, Minodiab, Glibenese, Minidiab]
setId: 00729e82-150a-464a-abe7-a3319721fbdb
uses: Improves blood sugar in adults with type 2 diabetes, together with diet and exercise.
dosage: The usual start is 5 mg about 30 minutes before breakfast, or 2.5 mg if you are older or have liver disease. Totals above 15 mg are split between meals, up to 40 mg a day. Slow-release tablets have a lower limit.
doseFacts:
  - { label: Usual start, value: 5 mg }
  - { label: Before a meal by, value: 30 min }
  - { label: Standard tablet limit, value: 40 mg a day }
interactions: Fluconazole, miconazole, quinolone or sulfa antibiotics and anti-inflammatories can push sugar too low. Steroids and thiazides push it up. Beta blockers can disguise a low.
warnings: Treat shakiness, sweating or sudden hunger with sugar straight away; drowsiness or a seizure needs an ambulance. It is not for type 1 diabetes or ketoacidosis. The label also warns that an older medicine of this kind was linked to more heart deaths.
pregnancy: Taken near the birth it can cause long-lasting low sugar in the baby, so insulin is usually preferred. Speak to your diabetes team.
breastfeeding: The label advises against it in case the baby's blood sugar falls; ask about the options.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol, especially without food, can bring on a severe low.
cautionWith: [kidney_disease, liver_disease]
