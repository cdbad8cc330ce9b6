name: Tamoxifen
ingredients: [tamoxifen]
route: oral
class: Anti-oestrogen for breast cancer
category: cancer
otherNames: [tamoxifen citrate]
brands: [Nolvadex, Soltamox, Genox]
setId: 8c0eb763-420a-4106-ba56-526b53a7f72b
boxedWarning: It can cause cancer of the womb, strokes and clots in the lungs, which may be fatal. Women taking it for prevention or after DCIS should weigh these risks carefully with their doctor.
uses: Treats hormone-sensitive breast cancer, lowers the chance of its return and helps prevent it in women at high risk.
dosage: The usual dose is 20 mg a day for 5 years, or as long as your specialist advises. For breast cancer, up to 40 mg a day may be used, split between morning and evening.
doseFacts:
  - { label: Usual daily dose, value: 20 mg }
  - { label: Usual course, value: 5 years }
interactions: It strongly increases the effect of warfarin. Paroxetine, fluoxetine and bupropion may stop it being activated, and rifampin lowers its level. It should not be combined with anastrozole or letrozole.
warnings: A painful swollen calf, sudden breathlessness or stroke signs need an ambulance. Have any unusual vaginal bleeding, pelvic pain or change in sight checked promptly. For prevention or after DCIS, it must not be used by anyone who has had a clot in the leg or lung or who needs warfarin.
pregnancy: It can harm the baby. Use non-hormonal contraception during treatment and for as long afterwards as your team advises, and call them at once if you conceive.
breastfeeding: It suppresses milk and could harm the baby, so do not breastfeed.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [blood_clots, stroke]
