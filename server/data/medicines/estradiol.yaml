name: Estradiol
ingredients: [estradiol]
route: oral
class: Oestrogen hormone therapy
category: womens_health
otherNames: [oestradiol, estradiol valerate, oestrogen, estrogen, HRT]
brands: [Estrace, Elleste Solo, Progynova, Zumenon, Gynodiol, Femtrace, Estrofem]
setId: c4936878-1643-4e7f-9b0d-e4957935aef2
boxedWarning: 'Oestrogen taken alone raises the risk of womb cancer, so unusual vaginal bleeding must be checked. It should not be used to prevent heart disease: studies of hormone therapy found more strokes, clots, heart attacks, breast cancer and, in older women, dementia.'
uses: Relieves hot flushes and vaginal dryness at the menopause, replaces oestrogen when the ovaries make too little, and helps prevent thinning bones.
dosage: Menopause treatment usually starts at 1 to 2 mg a day and is then trimmed to the lowest dose that works, with a review every 3 to 6 months. If you have a womb, you need a progestogen as well.
doseFacts:
  - { label: Menopause start, value: 1–2 mg }
  - { label: How often, value: Once a day }
interactions: Rifampicin, carbamazepine, phenobarbital and St John's wort make it less effective. You may need more levothyroxine, and it works against breast cancer medicines such as letrozole.
warnings: Get emergency care for chest pain, sudden breathlessness, a swollen painful leg or signs of a stroke. It is generally unsuitable after breast cancer or a clot, or with liver disease or unexplained bleeding.
pregnancy: The label rules it out in pregnancy, though taking it before you knew is unlikely to have done harm. If a fertility clinic prescribed it, follow their plan.
breastfeeding: Oestrogen can reduce your milk supply.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, liver_disease, cancer]
