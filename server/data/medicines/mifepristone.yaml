name: Mifepristone
ingredients: [mifepristone]
route: oral
class: Progesterone and cortisol blocker
category: hormones
otherNames: [RU-486]
brands: [Mifeprex, Korlym, Mifegyne]
setId: 542f3fae-8bc8-4f00-9228-e4b66c9ad6a9
boxedWarning: It ends pregnancy. When it is taken for Cushing's syndrome, pregnancy must be ruled out first and prevented with a non-hormonal method until a month after finishing.
uses: This label covers high blood sugar caused by Cushing's syndrome. A different tablet is used with misoprostol for abortion or miscarriage care.
dosage: For Cushing's syndrome only, it starts at 300 mg once a day with a meal and may rise to 1200 mg. These doses do not apply to abortion or miscarriage, for which your clinic gives separate instructions.
interactions: Daily use rules out simvastatin, lovastatin, ciclosporin, tacrolimus, fentanyl and ergot medicines. It blocks steroid treatment and hormonal contraception, and blood thinners add to vaginal bleeding.
warnings: Marked weakness, nausea or faintness may mean too little cortisol effect or low potassium. Get emergency care for very heavy bleeding, fever or palpitations. Daily use is ruled out by unexplained vaginal bleeding or womb cancer. For abortion it is unsafe with an ectopic pregnancy, a coil in place, adrenal failure or a bleeding disorder.
pregnancy: It causes the loss of a pregnancy and must not be taken if you wish to continue one.
breastfeeding: It passes into milk. Ask your prescriber, as advice differs between a single dose and daily use.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Avoid grapefruit juice.
cautionWith: [liver_disease, kidney_disease, heart_disease]
