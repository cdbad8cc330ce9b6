name: Pramlintide
ingredients: [pramlintide]
route: injection
class: Mealtime diabetes injection
category: diabetes
otherNames: [pramlintide acetate]
brands: [Symlin, SymlinPen]
setId: 4aea30ff-eb0d-45c1-b114-3127966328ff
boxedWarning: Used with insulin it can cause severe low blood sugar within 3 hours of a dose, especially in type 1 diabetes. That can lead to serious injury when driving or using machinery.
uses: Improves blood sugar after meals in people with diabetes for whom mealtime insulin is not enough.
dosage: Inject it under the skin just before main meals, starting at 15 micrograms in type 1 diabetes or 60 micrograms in type 2. Your diabetes team will cut mealtime insulin by 50% at first. Never mix the two in one syringe.
doseFacts:
  - { label: 'Type 1, start', value: 15 mcg }
  - { label: 'Type 2, start', value: 60 mcg }
interactions: It slows the stomach, so take painkillers, antibiotics and contraceptive pills 1 hour before or 2 hours after it. It is not for use with other medicines that slow the gut, or with acarbose.
warnings: Test your sugar before and after meals and at bedtime, and keep fast-acting sugar with you. It is unsuitable if you do not notice your lows or have gastroparesis. Nausea is common at first.
pregnancy: Its effects in pregnancy have barely been studied, so ask your diabetes team to review it.
breastfeeding: There are no data on its passage into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol makes low blood sugar more likely.
