name: Ofloxacin
ingredients: [ofloxacin]
route: oral
class: Fluoroquinolone antibiotic
category: infections
otherNames: []
brands: [Floxin, Tarivid, Zanocin, Oflox, Zenflox]
setId: 93ed9f70-b44f-496b-bdfc-c1bd5f1c260b
boxedWarning: It can cause disabling and sometimes permanent tendon rupture, nerve damage and effects on the brain, and can worsen myasthenia gravis. For simple cystitis or a bronchitis flare it is used only when nothing else will do.
uses: Treats bacterial infections of the urinary tract, prostate, pelvis, chest and skin.
dosage: Adults take 200 to 400 mg every 12 hours. Courses run from 3 days for cystitis to 6 weeks for the prostate, and weak kidneys need a lower dose.
doseFacts:
  - { label: Adults, value: 200–400 mg }
  - { label: Every, value: 12 h }
interactions: Keep antacids, iron, zinc and sucralfate at least two hours either side of it. Steroids raise the risk of tendon rupture, and it can strengthen warfarin, theophylline and diabetes medicines. Amiodarone and sotalol add to its effect on heart rhythm.
warnings: Get medical advice before the next dose if you have tendon pain, tingling, confusion or a change in mood. Sudden severe chest, belly or back pain, a seizure or fainting is an emergency. It can also cause low blood sugar, severe diarrhoea and easy sunburn.
pregnancy: Medicines of this kind damage growing joints in animals, so a different antibiotic is usually picked.
breastfeeding: Milk levels are about the same as those in your blood. Ask whether another antibiotic would do.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [epilepsy, kidney_disease, diabetes, heart_disease]
