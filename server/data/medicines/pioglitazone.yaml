name: Pioglitazone
ingredients: [pioglitazone]
route: oral
class: Glitazone for diabetes
category: diabetes
otherNames: [pioglitazone hydrochloride]
brands: [Actos, Glidipion, Pioz, Pioglit]
setId: c748f901-8321-4dc2-8848-b7ed27f11f97
boxedWarning: It can cause or worsen heart failure and is not for people who already have symptoms of it. Report fast weight gain, swelling or breathlessness straight away.
uses: Lowers blood sugar in type 2 diabetes by helping the body respond to its own insulin.
dosage: Adults start on 15 or 30 mg once a day, with or without food. It can be raised in steps of 15 mg to at most 45 mg.
doseFacts:
  - { label: 'Start, once a day', value: 15 or 30 mg }
  - { label: Daily limit, value: 45 mg }
interactions: Insulin and sulfonylureas add a risk of low blood sugar, and insulin adds to fluid retention. Gemfibrozil raises its level sharply, while rifampin lowers it.
warnings: Blood in the urine needs checking, because of a possible link with bladder cancer. Also report blurred sight, yellow skin or dark urine. It makes fractures more likely, especially in women.
pregnancy: Data are too limited to judge, and insulin is usually used instead. It can restart ovulation, so pregnancy may come unexpectedly.
breastfeeding: There is no information on it in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_failure, liver_disease]
