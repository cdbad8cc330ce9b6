name: Perindopril
ingredients: [perindopril]
route: oral
class: ACE inhibitor
category: heart
otherNames: [perindopril arginine]
brands: [Coversyl, Aceon, Coversyl Arginine]
setId: 87768fbf-7c63-47da-8925-0316f343d6ef
boxedWarning: It can injure or kill an unborn baby. Contact your prescriber as soon as you know that you are pregnant.
uses: Lowers blood pressure, and cuts the chance of a heart attack in stable coronary disease.
dosage: Erbumine tablets start at 4 mg once a day, and most people stay on 4 to 8 mg. People over 70 with coronary disease start at 2 mg. The arginine tablets sold outside the US come in different strengths.
doseFacts:
  - { label: 'Erbumine, usual dose', value: 4–8 mg }
  - { label: Taken, value: Once a day }
interactions: Sacubitril must never be taken with it, nor aliskiren if you have diabetes. Potassium and spironolactone can push potassium too high, anti-inflammatory painkillers strain the kidneys, and lithium builds up.
warnings: Swollen lips, tongue or throat is an emergency, and it is not for anyone who has had such swelling on an ACE inhibitor, by inheritance or without a known cause. Kidney function and potassium need checking. Dizziness at first and a dry cough are common.
pregnancy: It damages the baby's kidneys, lungs and skull, so ask for a replacement straight away.
breastfeeding: Little is known, and enalapril is better studied.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
