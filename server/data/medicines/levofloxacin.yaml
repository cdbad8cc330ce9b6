name: Levofloxacin
ingredients: [levofloxacin]
route: oral
class: Quinolone antibiotic
category: infections
otherNames: []
brands: [Levaquin, Tavanic, Evoxil, Levoflox, Elequine]
setId: 59f387a4-4dfa-ba71-e063-6294a90a340c
boxedWarning: It can cause disabling, sometimes permanent damage to tendons and nerves, and effects on the brain and mood. It can dangerously worsen myasthenia gravis. For simple sinus, bronchial or bladder infections it is a last choice.
uses: Treats pneumonia and bacterial infections of the kidneys, prostate and skin.
dosage: Adults take 250, 500 or 750 mg once a day, depending on the infection; pneumonia is often treated with 750 mg for 5 days or 500 mg for 7 to 14. Weak kidneys need a lower dose.
doseFacts:
  - { label: Adult dose, value: 250–750 mg }
  - { label: How often, value: Once a day }
interactions: Keep it at least two hours apart from antacids, iron, zinc and sucralfate. Steroids raise the risk of tendon rupture. It strengthens warfarin, unsettles blood sugar with diabetes medicines, and is risky with heart rhythm medicines.
warnings: Get medical advice before the next dose if you notice tendon pain, tingling, confusion or a change in mood. Sudden severe chest, back or belly pain, fainting or bloody diarrhoea needs emergency care.
pregnancy: Studies have not shown birth defects, but other antibiotics are preferred because it harms growing joints in animals.
breastfeeding: It enters milk; the label suggests pausing breastfeeding until two days after the course.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [kidney_disease, diabetes, epilepsy, heart_disease]
