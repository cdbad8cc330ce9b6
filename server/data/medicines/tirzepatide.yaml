name: Tirzepatide
ingredients: [tirzepatide]
route: injection
class: Weekly GIP and GLP-1 injection
category: diabetes
otherNames: []
brands: [Mounjaro, Zepbound]
setId: 487cd7e7-434c-4925-99fa-aa80b1cc776b
boxedWarning: Rats given it developed thyroid tumours; whether people do is unknown. It must not be used with MEN 2 or a personal or family history of medullary thyroid cancer. Report a lump in the neck or persistent hoarseness.
uses: Helps adults lose weight and treats sleep apnoea linked to obesity. As Mounjaro it also treats type 2 diabetes.
dosage: Inject 2.5 mg under the skin once a week for 4 weeks, then 5 mg. It can rise by 2.5 mg every 4 weeks or more, to at most 15 mg. Take a missed dose within 4 days, or otherwise skip it.
doseFacts:
  - { label: Starting dose, value: 2.5 mg }
  - { label: How often, value: Once a week }
  - { label: Weekly limit, value: 15 mg }
interactions: Contraceptive pills may be less reliable, so add condoms for 4 weeks after starting and after each increase. Insulin and sulfonylureas can cause low blood sugar with it. Do not use another GLP-1 medicine as well.
warnings: Get urgent care for severe belly pain, which may be pancreatitis or gallstones, or for sudden loss of vision. Keep drinking if you have vomiting or diarrhoea, to protect the kidneys. Anaesthetists need to know, as it keeps food in the stomach.
pregnancy: Losing weight in pregnancy may harm the baby, and animal studies suggest risk. Contact your prescriber as soon as you know.
breastfeeding: After a single dose, little or none was found in milk, but babies have not been studied.
pregnancyRisk: avoid
breastfeedingRisk: unknown
isWeekly: true
