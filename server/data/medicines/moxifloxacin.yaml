name: Moxifloxacin
ingredients: [moxifloxacin]
route: oral
class: Quinolone antibiotic
category: infections
otherNames: []
brands: [Avelox, Avalox, Moxif]
setId: 1c6f7150-a8f4-408f-956f-c26d37030cf4
boxedWarning: Tendon rupture, nerve damage and effects on the mind can occur together and may not go away. People with myasthenia gravis should avoid it, and for sinusitis or bronchitis it is used only when nothing else will do.
uses: Treats pneumonia and some serious skin and abdominal infections in adults.
dosage: Take 400 mg once every 24 hours. Courses run from 5 to 21 days, depending on the infection.
doseFacts:
  - { label: Dose, value: 400 mg }
  - { label: How often, value: Once a day }
interactions: Take it four hours before or eight hours after antacids, iron or zinc. Avoid amiodarone, sotalol and other medicines that lengthen the QT interval. Steroids add to tendon risk, and warfarin and diabetes medicines need monitoring.
warnings: Speak to a doctor before another dose if you have tendon pain, burning or numbness, or disturbed thoughts. Palpitations, fainting, yellow skin or sudden severe chest or back pain is an emergency.
pregnancy: Animal studies suggest it may harm the baby, and human data are lacking.
breastfeeding: It probably enters milk, so a better-known antibiotic is often chosen.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [heart_disease, epilepsy, diabetes, liver_disease]
