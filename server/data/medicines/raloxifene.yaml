name: Raloxifene
ingredients: [raloxifene]
route: oral
class: Oestrogen-like bone medicine
category: bones_and_joints
otherNames: [raloxifene hydrochloride]
brands: [Evista]
setId: 6f7eb934-aa60-51e1-e053-2a91aa0a3914
boxedWarning: It raises the risk of clots in the legs and lungs, and must not be taken by anyone who has had one. In women with or at risk of heart disease, it increased deaths from stroke.
uses: Treats and prevents osteoporosis after the menopause, and lowers the risk of invasive breast cancer.
dosage: Take 60 mg once a day at any time, with or without food. Make sure that you get enough calcium and vitamin D.
doseFacts:
  - { label: Once a day, value: 60 mg }
interactions: Colestyramine blocks its absorption, and oestrogen HRT is not advised with it. Warfarin needs extra checks when it is started or ended.
warnings: A swollen painful leg, chest pain, sudden loss of sight or stroke signs need an ambulance. Ask about pausing it before surgery or bed rest. Any vaginal bleeding should be investigated.
pregnancy: It can harm a baby and must not be used by anyone who is or could become pregnant.
breastfeeding: It is not to be used while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [blood_clots, stroke, liver_disease, kidney_disease]
