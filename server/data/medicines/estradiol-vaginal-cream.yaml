name: Estradiol vaginal cream
ingredients: [estradiol]
route: vaginal
class: Vaginal oestrogen
category: womens_health
otherNames: [vaginal oestrogen, vaginal estrogen, oestradiol cream]
brands: [Estrace Cream, Vagifem, Yuvafem, Estring, Imvexxy, Vagirux]
setId: 58beabb8-6902-b26a-e063-6294a90a67f8
boxedWarning: 'The label carries the warnings for all oestrogens: womb cancer when used without a progestogen, and more strokes, clots, breast cancer and dementia in studies of hormone tablets. Report any bleeding after the menopause.'
uses: Soothes vaginal dryness, burning and soreness caused by the menopause.
dosage: Using the marked applicator, the label's dose is 2 to 4 g a day for one or two weeks, then gradually less. Upkeep is 1 g, one to three times a week. Many prescribers use smaller amounts, so follow your own directions. Vaginal tablets and rings have their own schedules.
doseFacts:
  - { label: Upkeep dose, value: 1 g }
  - { label: Times a week, value: One to three }
interactions: Interactions are less likely than with tablets. Check with your cancer team first if you take tamoxifen, letrozole or anastrozole.
warnings: Some oestrogen reaches the bloodstream, so the label rules it out after breast cancer, a clot, a stroke or a heart attack, and with liver disease or unexplained bleeding. A breast lump or vaginal bleeding needs checking.
pregnancy: It should not be used while pregnant, although accidental early use appears to carry little risk.
breastfeeding: The label advises against it because oestrogen can reduce milk. Use it only if your prescriber knows you are feeding.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, liver_disease, cancer]
