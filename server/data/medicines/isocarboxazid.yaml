name: Isocarboxazid
ingredients: [isocarboxazid]
route: oral
class: MAOI antidepressant
category: mental_health
otherNames: []
brands: [Marplan]
setId: 95fde749-44ad-4668-86c4-0ff17bca0074
boxedWarning: Antidepressants can raise the risk of suicidal thoughts and acts in young people. Any worsening of mood, especially early in treatment, needs urgent attention.
uses: Treats depression that has not responded to other antidepressants.
dosage: It starts at 10 mg twice a day and may reach 40 mg a day by the end of the first week. The limit is 60 mg a day in divided doses. Improvement can take 3 to 6 weeks.
doseFacts:
  - { label: 'Start, twice a day', value: 10 mg }
  - { label: Daily limit, value: 60 mg }
interactions: Many combinations can kill, including other antidepressants, pethidine, tramadol, dextromethorphan, decongestants, stimulants, buspirone and carbamazepine. Check every medicine with a pharmacist, until two weeks after finishing.
warnings: 'A sudden pounding headache, stiff neck, chest pain or racing heart may be a blood pressure crisis: call an ambulance. It can also make you faint on standing, and is not for people with heart disease, high blood pressure, a past stroke, recurring headaches or liver disease. Tell any surgeon or dentist that you take it.'
pregnancy: It is barely studied and can affect blood pressure and pain relief in labour, so get specialist advice early.
breastfeeding: Levels in milk and effects on babies are unknown.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Avoid tyramine-rich foods such as mature cheese, cured meats, yeast extract, soy sauce, sauerkraut and broad bean pods, and limit caffeine.
alcohol: Do not drink, least of all red wine or draught beer.
cautionWith: [high_blood_pressure, heart_disease, stroke, liver_disease, kidney_disease, migraine, epilepsy]
