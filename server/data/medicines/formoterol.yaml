name: Formoterol
ingredients: [formoterol]
route: inhaled
class: Long-acting airway opener
category: breathing
otherNames: [eformoterol]
brands: [Foradil, Oxis, Perforomist, Atimos]
setId: 7b9da867-04ad-4ace-a889-9f4ff8bec47b
boxedWarning: In asthma, using it without an inhaled steroid raises the risk of dying from an attack.
uses: Keeps the airways open in COPD, and in asthma together with an inhaled steroid.
dosage: Inhale the powder of one 12 mcg capsule every 12 hours, and no more. Never swallow the capsules. Other devices have their own doses.
doseFacts:
  - { label: One dose, value: 12 mcg }
  - { label: How often, value: Every 12 hours }
interactions: Do not add a second long-acting opener, which many combination inhalers contain. Beta blockers oppose it, and diuretics lower potassium further.
warnings: It does not replace your reliever. Get emergency care if breathing tightens after a dose or the reliever stops helping. Report chest pain or palpitations.
pregnancy: Studies are few, but controlled asthma matters more, so ask before changing it.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_disease, high_blood_pressure, diabetes, thyroid_disease, epilepsy, asthma]
