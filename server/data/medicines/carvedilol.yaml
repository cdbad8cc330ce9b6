name: Carvedilol
ingredients: [carvedilol]
route: oral
class: Alpha and beta blocker
category: heart
otherNames: []
brands: [Coreg, Coreg CR, Eucardic, Dilatrend, Cardivas]
setId: 8a82149f-aade-2a9b-e053-2995a90a9daf
uses: Treats heart failure and high blood pressure, and supports a heart weakened by a heart attack.
dosage: Heart failure starts at 3.125 mg twice a day, and blood pressure at 6.25 mg twice a day. The dose is stepped up over weeks, usually as far as 25 mg twice a day. Coreg CR capsules come in other strengths and are taken only once a day.
doseFacts:
  - { label: Heart failure start, value: 3.125 mg }
  - { label: Blood pressure start, value: 6.25 mg }
  - { label: How often, value: Twice a day }
interactions: Verapamil, diltiazem, amiodarone, digoxin and clonidine can slow the heart too much. It raises ciclosporin levels and can deepen and hide hypos from diabetes medicines.
warnings: Do not stop it suddenly. It must not be used with asthma, heart block or severe liver disease. Report fainting, a very slow pulse, quick weight gain or worse breathlessness.
pregnancy: Late in pregnancy it can leave the newborn with a slow pulse, low blood pressure or low sugar.
breastfeeding: There are no human measurements; it appears in rat milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Take it with food, which lessens dizziness on standing.
cautionWith: [asthma, copd, liver_disease, diabetes]
