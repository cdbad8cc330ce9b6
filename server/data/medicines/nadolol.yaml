name: Nadolol
ingredients: [nadolol]
route: oral
class: Beta blocker
category: heart
otherNames: []
brands: [Corgard]
setId: 9acc0c81-4145-43cc-b31a-7b1e3313259d
boxedWarning: Stopping abruptly can worsen angina or cause a heart attack. If it has to end, your prescriber will lower it over one to two weeks.
uses: Prevents angina and lowers high blood pressure.
dosage: The usual start is 40 mg once a day, and most people stay on 40 or 80 mg. With kidney disease the doses are spaced further apart.
doseFacts:
  - { label: Usual dose, value: 40–80 mg }
  - { label: How often, value: Once a day }
interactions: Digoxin, verapamil and diltiazem slow the pulse further. It blocks asthma inhalers and adrenaline pens, and can mask low sugar from diabetes medicines.
warnings: It must not be used with asthma, a very slow heart or uncontrolled heart failure. Report wheezing, fainting or swollen ankles, and tell your anaesthetist before surgery.
pregnancy: Exposed newborns can have a slow pulse and low blood sugar, so ask about the best choice for you.
breastfeeding: It passes into milk more than most beta blockers, and another is often preferred.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Green tea can reduce how much you absorb.
cautionWith: [asthma, copd, heart_failure, diabetes, kidney_disease]
