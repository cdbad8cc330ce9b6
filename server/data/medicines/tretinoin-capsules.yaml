name: Tretinoin capsules
ingredients: [tretinoin]
route: oral
class: Retinoid for leukaemia
category: cancer
otherNames: [all-trans retinoic acid, ATRA]
brands: [Vesanoid]
setId: 9c4ae9d9-c2a0-4995-a27a-e3f0f0284db9
boxedWarning: It causes miscarriage and severe birth defects, so two forms of contraception are needed until a month after treatment. It can also cause differentiation syndrome, a sometimes fatal reaction with fever, breathlessness and weight gain.
uses: Brings acute promyelocytic leukaemia into remission.
dosage: The dose is 22.5 mg per square metre of body surface twice a day, swallowed whole with a meal. It continues until 30 days after remission, or for 90 days at most, unless your team's plan differs.
interactions: Tetracyclines add to the risk of raised pressure in the skull, vitamin A to toxicity and tranexamic acid to clots. Azole antifungals raise its level, and rifampin lowers it.
warnings: Fever, trouble breathing, rapid swelling, or severe headache with visual changes needs emergency care. Clots are a risk in the first month. Liver tests and blood fats are monitored.
pregnancy: It is highly damaging to an unborn baby. Tell your leukaemia team immediately if you may be pregnant.
breastfeeding: Do not breastfeed during treatment or for a week after it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease]
