name: Insulin lispro
ingredients: [insulin lispro]
route: injection
class: Rapid-acting insulin
category: diabetes
otherNames: [lispro]
brands: [Humalog, Admelog, Lyumjev, Liprolog, Humalog KwikPen]
setId: c5a056e2-b568-4ca6-9ed8-79c010942d00
uses: A fast insulin taken with meals to control blood sugar in diabetes.
dosage: Most brands are injected shortly before eating; the faster Lyumjev goes in as a meal begins or within 20 minutes of starting. The units depend on your readings and food, as agreed with your team. Never draw insulin out of a pen with a syringe.
interactions: Sugar can fall further with other diabetes medicines, MAOIs or sulfa antibiotics, and rise with steroids or salbutamol. Clonidine and beta blockers blunt the warning signs of a low.
warnings: Lows can come on quickly, so treat shakiness or sweating at once and test before driving. Keep a spare pen if you use a pump. A rash all over or wheezing needs emergency care. Never inject while your sugar is low, or share a pen.
pregnancy: Published studies show no link with birth defects or miscarriage.
breastfeeding: Some enters milk, with no ill effects reported in babies.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol can deepen a low and make it look like drunkenness.
cautionWith: [kidney_disease, liver_disease]
