name: Conjugated estrogens
ingredients: ['estrogens, conjugated (usp)']
route: oral
class: Oestrogen hormone therapy
category: womens_health
otherNames: [conjugated oestrogens, conjugated equine estrogens]
brands: [Premarin]
setId: b17eca23-f387-4243-a76a-bcf6b88aeef9
boxedWarning: Without a progestogen it can cause cancer of the womb. Studies in older women found more strokes, clots and dementia, and with a progestogen more heart attacks and breast cancer.
uses: Eases hot flushes and vaginal dryness after the menopause, and protects the bones.
dosage: Most women start at 0.3 mg a day and stay on the least that helps. Anyone with a womb usually needs a progestogen too.
doseFacts:
  - { label: Starting dose, value: 0.3 mg }
  - { label: Taken, value: Once a day }
interactions: Rifampin, carbamazepine and St John's wort weaken it. It opposes breast cancer hormone treatment, and thyroid doses may need raising.
warnings: Chest pain, a swollen calf or signs of a stroke is an emergency. Have unexpected vaginal bleeding or a breast lump checked soon. It is not for women with liver disease or a clotting disorder, or who have had a clot, stroke, heart attack or an oestrogen-fed cancer such as breast cancer.
pregnancy: It has no use in pregnancy, although accidental early use has not been tied to defects.
breastfeeding: Oestrogens can reduce your milk, especially in the first weeks.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, liver_disease, cancer]
