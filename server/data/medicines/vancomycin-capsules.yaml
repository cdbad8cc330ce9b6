name: Vancomycin capsules
ingredients: [vancomycin]
route: oral
class: Antibiotic for bowel infection
category: infections
otherNames: [oral vancomycin]
brands: [Vancocin, Firvanq]
setId: 3707ad2e-5c82-4111-a370-e518e5e7e4c5
uses: Treats diarrhoea caused by C. difficile, and staphylococcal bowel infection. Swallowed, it does not treat infections elsewhere.
dosage: For C. difficile, adults take 125 mg four times a day for 10 days. Children are dosed by weight.
doseFacts:
  - { label: Four times a day, value: 125 mg }
  - { label: Course, value: 10 days }
interactions: Little is absorbed, so interactions are few. Colestyramine can bind it in the gut.
warnings: A badly inflamed bowel can let some through to the kidneys and ears, mainly in older people. A swollen, very painful belly, fever or a blistering rash needs emergency care.
pregnancy: Very little reaches the blood, so the baby is unlikely to be exposed.
breastfeeding: It is not expected to reach the milk in any meaningful amount.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
