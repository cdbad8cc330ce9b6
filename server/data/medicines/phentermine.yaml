name: Phentermine
ingredients: [phentermine]
route: oral
class: Stimulant appetite suppressant
category: hormones
otherNames: [phentermine hydrochloride]
brands: [Adipex-P, Lomaira, Ionamin, Fastin, Duromine]
setId: 129e781c-5366-4986-8e67-6b35fa4c3f39
uses: Reduces appetite for a few weeks, alongside diet and exercise, in people whose weight puts their health at risk.
dosage: Adults usually take 37.5 mg once a day, before breakfast or 1 to 2 hours after it; half a tablet is enough for some. Lomaira and other low strengths have their own schedules, and severe kidney disease limits it to 15 mg a day. Evening doses cause sleeplessness, and it is not for anyone aged 16 or under.
doseFacts:
  - { label: 'Adults, each morning', value: 37.5 mg }
interactions: It must not be taken within 14 days of an MAOI, and is not advised with other slimming products or SSRI antidepressants. Diabetes doses may need adjusting, and some blood pressure medicines work less well.
warnings: Get urgent care for breathlessness, chest pain, fainting or leg swelling, which can signal lung artery or heart valve disease. It raises blood pressure and can be habit-forming. Heart disease, a past stroke, uncontrolled blood pressure, glaucoma, an overactive thyroid, agitation or past drug misuse rules it out.
pregnancy: It must not be used, because losing weight in pregnancy can harm the baby. Contact your prescriber as soon as you know.
breastfeeding: Related stimulants pass into milk, and the label rules it out while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Alcohol can worsen its side effects.
cautionWith: [heart_disease, heart_failure, stroke, high_blood_pressure, thyroid_disease, kidney_disease]
