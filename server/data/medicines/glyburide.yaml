name: Glyburide
ingredients: [glyburide]
route: oral
class: Sulfonylurea for blood sugar
category: diabetes
otherNames: [glibenclamide]
brands: [DiaBeta, Micronase, Glynase, Daonil, Euglucon]
setId: 524eec41-37ee-419a-b7a1-d23e888ae6ab
uses: A long-acting tablet that lowers blood sugar in adults with type 2 diabetes.
dosage: Most people start on 2.5 to 5 mg a day with breakfast, or 1.25 mg if prone to lows. More than 20 mg a day is not advised. Micronised tablets such as Glynase are dosed differently.
doseFacts:
  - { label: Usual start, value: 2.5–5 mg }
  - { label: Daily limit, value: 20 mg }
interactions: It must not be taken with bosentan. Ciprofloxacin, clarithromycin, sulfa antibiotics, fluconazole and oral miconazole strengthen it, and beta blockers can hide a low.
warnings: Its lows can be deep and can return for many hours, above all in older people or with kidney disease, so get medical help after any bad one. Type 1 diabetes and ketoacidosis rule it out. A related medicine was linked to more deaths from heart disease.
pregnancy: Newborns can have prolonged low blood sugar if it is taken close to delivery. Your team will plan when to change it.
breastfeeding: A breastfed baby should be watched for signs of low sugar; the label suggests another treatment.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol raises the chance of a low.
cautionWith: [kidney_disease, liver_disease]
