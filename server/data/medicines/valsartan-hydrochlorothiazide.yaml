name: Valsartan with hydrochlorothiazide
ingredients: [hydrochlorothiazide, valsartan]
route: oral
class: Angiotensin blocker with diuretic
category: heart
otherNames: [valsartan HCTZ]
brands: [Diovan HCT, Co-Diovan]
setId: d74a85de-5917-401a-b92d-6a95da5d30a6
boxedWarning: Taken in pregnancy, valsartan can cause the injury or death of the baby. Get your prescriber's advice immediately if you conceive.
uses: Combines two blood pressure medicines for people who need more than one.
dosage: Treatment usually begins with 160/12.5 mg once a day. It may go up after 1 to 2 weeks, to a top dose of 320/25 mg.
doseFacts:
  - { label: Usual start, value: 160/12.5 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 320/25 mg }
interactions: Avoid aliskiren and ACE inhibitors. Lithium levels climb, anti-inflammatories strain the kidneys, and spironolactone or potassium tablets can raise potassium too far.
warnings: Kidney function and salts need checking. Report fainting or cramps, and treat sudden eye pain or swelling of the mouth as an emergency. It is not for people allergic to sulfonamides, or whose kidneys make no urine.
pregnancy: It reduces the fluid around the baby and damages its kidneys, so a safer medicine is needed.
breastfeeding: The label does not recommend breastfeeding on it.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Ask before using potassium salt substitutes.
cautionWith: [kidney_disease, liver_disease]
