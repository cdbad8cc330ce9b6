name: Dulaglutide
ingredients: [dulaglutide]
route: injection
class: Weekly GLP-1 injection
category: diabetes
otherNames: []
brands: [Trulicity]
setId: 0a4716d0-9c9c-4bc3-a8f1-6784599aae89
boxedWarning: It caused thyroid tumours in rats. Do not use it if you or a relative has had medullary thyroid cancer, or if you have the syndrome MEN 2.
uses: Lowers blood sugar in type 2 diabetes from age 10, and reduces heart attacks and strokes in adults at risk.
dosage: Inject 0.75 mg under the skin once a week to start. It can be raised in steps to 4.5 mg for adults, or 1.5 mg for children. Take a missed dose only if the next is at least 3 days away.
doseFacts:
  - { label: Starting dose, value: 0.75 mg }
  - { label: How often, value: Once a week }
  - { label: Adult weekly limit, value: 4.5 mg }
interactions: Insulin and sulfonylureas can cause hypos with it. It slows the stomach, which may delay tablets taking effect.
warnings: Nausea is common at first. Severe, lasting belly pain may be pancreatitis or gallstones and needs urgent care. Report a neck lump, changes in sight or dehydration.
pregnancy: Animal studies suggest a risk to the baby. Ask your diabetes team about changing treatment.
breastfeeding: There is no information on its presence in milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
isWeekly: true
