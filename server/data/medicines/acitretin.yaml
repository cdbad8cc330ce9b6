name: Acitretin
ingredients: [acitretin]
route: oral
class: Retinoid for psoriasis
category: skin
otherNames: []
brands: [Soriatane, Neotigason]
setId: 08ce9fdd-1e84-4043-b085-91053f975b64
boxedWarning: It causes severe birth defects. Pregnancy must be prevented during treatment and for at least 3 years afterwards, and nobody may give blood in that time. It can also seriously harm the liver.
uses: Treats severe psoriasis in adults.
dosage: A specialist usually prescribes 25 to 50 mg once a day, taken with the main meal.
doseFacts:
  - { label: Usual dose, value: 25–50 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with methotrexate or tetracycline antibiotics. It can make the progestogen-only mini-pill fail. Avoid vitamin A supplements.
warnings: Severe liver or kidney disease and persistently high blood fats rule it out, so blood tests are needed. Get prompt care for yellow skin, a severe headache with blurred sight, or low mood. Dry lips, skin and eyes are common.
pregnancy: Never to be used in pregnancy or in the 3 years before one. If you may be pregnant, call your specialist immediately, before the next dose.
breastfeeding: It passes into milk and must not be used while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Anyone who could become pregnant must have no alcohol during treatment and for 2 months after. It turns the medicine into a form that stays in the body for years.
cautionWith: [liver_disease, kidney_disease]
