name: Ethinyl estradiol with norelgestromin patch
ingredients: [ethinyl estradiol, norelgestromin]
route: transdermal
class: Combined contraceptive patch
category: womens_health
otherNames: [contraceptive patch, birth control patch, ethinylestradiol with norelgestromin]
brands: [Xulane, Evra, Ortho Evra, Zafemy, Gwyn Lo]
setId: e92741f4-87fe-429f-b5b5-c558ed5f4fa9
boxedWarning: The patch must not be used by smokers over 35 or by anyone with a BMI of 30 or more, because of the risk of clots, heart attack and stroke.
uses: Prevents pregnancy with hormones absorbed from a weekly skin patch.
dosage: Put on a new patch on the same day each week for 3 weeks, then have a week without. Wear only one at a time, never cut it, and do not let the break run past 7 days.
doseFacts:
  - { label: Change, value: Once a week }
  - { label: Wear for, value: 3 weeks }
  - { label: Longest break, value: 7 days }
interactions: Use extra contraception with rifampicin, St John's wort, efavirenz or epilepsy medicines such as carbamazepine. It can lower lamotrigine and is unsafe with some hepatitis C combinations.
warnings: Treat leg swelling, chest pain, sudden breathlessness or a change in sight or speech as an emergency. Past clots, migraine with aura, uncontrolled blood pressure, liver disease and breast cancer rule it out. Check daily that it is still stuck down.
pregnancy: It has no place in pregnancy; contact your prescriber if a test is positive. Accidental early use carries little or no risk of birth defects.
breastfeeding: Its hormones enter milk and can reduce the flow, so another method is advised until weaning where possible. Even if you bottle-feed, the risk of clots means waiting at least four weeks after the birth.
pregnancyRisk: avoid
breastfeedingRisk: caution
isWeekly: true
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer, diabetes]
