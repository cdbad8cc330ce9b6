name: Tranylcypromine
ingredients: [tranylcypromine]
route: oral
class: MAOI antidepressant
category: mental_health
otherNames: [tranylcypromine sulfate]
brands: [Parnate]
setId: 3c14a558-2df4-4d93-97dd-640dec6ee785
boxedWarning: It can increase suicidal thoughts in young people and is not approved for children. Tyramine-rich food or drink, and certain medicines, can set off a life-threatening rise in blood pressure.
uses: Treats major depression in adults after other antidepressants have failed.
dosage: The usual amount is 30 mg a day in divided doses. It may go up by 10 mg every 1 to 3 weeks, to at most 60 mg a day.
doseFacts:
  - { label: Usual daily total, value: 30 mg }
  - { label: Daily limit, value: 60 mg }
interactions: Other antidepressants and MAOIs, stimulants, decongestants, triptans, pethidine, tramadol, dextromethorphan and many more can be fatal with it. Gaps of a week or more are needed when switching, and five weeks after fluoxetine. Take nothing new without asking a pharmacist.
warnings: A sudden severe headache, chest pain, or fever with rigidity and confusion needs an ambulance. It can also cause faintness on standing and liver injury, and must not be used with an adrenal tumour (phaeochromocytoma). Do not stop it abruptly, and tell any anaesthetist or dentist.
pregnancy: Data are scant, and it may reduce blood flow to the placenta. Get specialist advice early.
breastfeeding: It gets into milk, and breastfeeding is not advised because of possible serious effects.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Avoid aged cheese, cured or fermented meat and fish, yeast extract, soy sauce, sauerkraut and broad bean pods, until two weeks after the last dose.
alcohol: Avoid alcohol; tap and unpasteurised beers are especially high in tyramine.
cautionWith: [high_blood_pressure, heart_disease, stroke, liver_disease]
