name: Levonorgestrel intrauterine system
ingredients: [levonorgestrel]
route: vaginal
class: Hormonal contraceptive coil
category: womens_health
otherNames: [hormonal IUD, IUS, hormonal coil, LNG-IUS]
brands: [Mirena, Kyleena, Skyla, Liletta, Jaydess, Levosert, Benilexa]
setId: 9f44ff35-e052-49cd-a1c2-0bfd87d49309
uses: Prevents pregnancy for years by releasing a progestogen inside the womb.
dosage: A trained clinician places it in the womb. Skyla and Jaydess must be replaced after 3 years; Mirena and the others last longer, so keep a note of your date.
interactions: Because it works locally, medicines that weaken the pill are unlikely to affect it.
warnings: It is not fitted with a pelvic infection, a womb infection in the last three months, unexplained bleeding, liver disease, or cancer of the breast, womb or cervix. Irregular bleeding is common in the first months. Get urgent care for fever, severe pelvic pain or foul discharge. If you cannot feel the threads, use condoms until it has been checked.
pregnancy: A positive test with the coil in place needs same-day care, as the pregnancy may be ectopic, and leaving it in risks miscarriage and infection.
breastfeeding: Only a trace of hormone enters milk. Fitting it while breastfeeding slightly raises the chance of piercing the womb.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [cancer, liver_disease]
