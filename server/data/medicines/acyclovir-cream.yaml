name: Acyclovir cream
ingredients: [acyclovir]
route: topical
class: Cold sore antiviral
category: skin
otherNames: [aciclovir cream]
brands: [Zovirax Cream, Cymex Ultra, Virasorb]
setId: 103f29b8-2c13-4917-a446-59d3246d48d1
uses: Treats cold sores on the lips and face from age 12.
dosage: Apply five times a day for 4 days, beginning at the first tingle.
doseFacts:
  - { label: Each day, value: Five times }
  - { label: For, value: 4 days }
interactions: So little is absorbed that it is unlikely to affect other medicines.
warnings: Keep it out of the eyes and from inside the mouth and nose. It may sting or dry the skin. See a doctor about cold sores if your immune system is weak.
pregnancy: Decades of use have shown no harm, and hardly any enters the blood.
breastfeeding: It is not expected to reach the baby through milk.
pregnancyRisk: low
breastfeedingRisk: low
