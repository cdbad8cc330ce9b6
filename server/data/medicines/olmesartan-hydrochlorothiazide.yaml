name: Olmesartan with hydrochlorothiazide
ingredients: [hydrochlorothiazide, olmesartan]
route: oral
class: Angiotensin blocker with diuretic
category: heart
otherNames: []
brands: [Benicar HCT, Olmetec Plus, Olmezest H]
setId: 77e71a2e-8370-4f7a-a5e4-93d86bd37dad
boxedWarning: Olmesartan can fatally harm a developing baby. Tell your prescriber at once if you become pregnant.
uses: Lowers blood pressure when either ingredient alone is not enough.
dosage: It begins at 20/12.5 or 40/12.5 mg once a day, and goes no higher than 40/25 mg.
doseFacts:
  - { label: Taken, value: Once a day }
  - { label: Daily limit, value: 40/25 mg }
interactions: Take it four hours before colesevelam. It raises lithium, and should not be paired with aliskiren or an ACE inhibitor. Anti-inflammatories put the kidneys at risk.
warnings: Long-lasting diarrhoea with weight loss can be caused by it, even after years. Sudden trouble with your sight needs emergency care. Kidney function and salts are monitored. It is not for people who pass no urine.
pregnancy: It lowers the fluid around the baby and can cause kidney failure.
breastfeeding: The label advises choosing between it and breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Ask before using potassium in place of salt.
cautionWith: [kidney_disease, liver_disease, diabetes]
