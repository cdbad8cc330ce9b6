name: Clarithromycin
ingredients: [clarithromycin]
route: oral
class: Macrolide antibiotic
category: infections
otherNames: []
brands: [Biaxin, Klaricid, Klacid, Biaxin XL, Claribid]
setId: 9d5848f0-e9f0-4112-a7ca-bcc8ea2e69c6
uses: Treats bacterial infections of the chest, sinuses, throat, ears and skin. With other medicines it clears H. pylori, the germ behind many ulcers.
dosage: Adults take 250 or 500 mg every 12 hours for 7 to 14 days; slow-release (XL) tablets are once daily instead. Children take 15 mg per kg a day, split into two doses, for 10 days. Severe kidney disease calls for less.
doseFacts:
  - { label: Adult dose, value: 250–500 mg }
  - { label: Every, value: 12 h }
  - { label: Course, value: 7–14 days }
interactions: It makes many medicines build up. It must not be combined with simvastatin, lovastatin, ergotamine, pimozide or lurasidone, and colchicine can become deadly with it. Warfarin, digoxin, carbamazepine and calcium channel blockers need a prescriber's check.
warnings: It is not for anyone allergic to erythromycin or its relatives, or who has had jaundice from it. It can upset the heart's rhythm, so fainting or palpitations need urgent care. So do yellow skin, a severe rash and watery or bloody diarrhoea. Tell the prescriber if you have coronary heart disease.
pregnancy: Animal studies showed harm, so it is used only when no other antibiotic will do.
breastfeeding: Little gets into milk. Watch the baby for loose stools, rash or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [heart_disease, liver_disease, kidney_disease]
