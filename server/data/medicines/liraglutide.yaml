name: Liraglutide
ingredients: [liraglutide]
route: injection
class: GLP-1 medicine
category: diabetes
otherNames: []
brands: [Victoza, Saxenda]
setId: 0efc3a89-211a-4496-baab-e8265e07de2b
boxedWarning: It causes thyroid tumours in rodents, and the risk to people is unknown. Do not use it if you or a relative has had medullary thyroid cancer, or you have the condition MEN 2.
uses: Lowers blood sugar in type 2 diabetes from age 10. The Saxenda brand is for weight management.
dosage: For diabetes, adults inject 0.6 mg under the skin once a day for a week, then 1.2 mg, and later 1.8 mg if needed. The weight-loss pen follows its own schedule.
doseFacts:
  - { label: First week, value: 0.6 mg a day }
  - { label: 'Then, for diabetes', value: 1.2–1.8 mg a day }
interactions: Insulin and sulfonylureas may need reducing to prevent lows. It slows the stomach and so can delay other tablets. Do not use it with another medicine of its kind.
warnings: Nausea is common, and heavy vomiting can harm the kidneys. Severe belly pain may mean pancreatitis or gallstones and needs urgent care. Report a neck lump, and tell your anaesthetist before surgery.
pregnancy: Animal studies suggest it may harm the baby, so contact your prescriber about changing. It should not be used for weight loss while pregnant.
breastfeeding: There are no human data on levels in milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
