name: Trimipramine
ingredients: [trimipramine]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: [trimipramine maleate]
brands: [Surmontil]
setId: 326ef804-8d3a-425e-8513-8c9811856aa0
boxedWarning: Suicidal thinking can increase in children, teenagers and adults under 25 who take antidepressants. Those close to you should watch for changes, most of all early on. It is not approved for children.
uses: Relieves depression, and tends to be sedating.
dosage: Outside hospital, adults start on 75 mg a day and go up to 150 mg, with a limit of 200 mg. The whole amount can be taken at bedtime. Older people need less.
doseFacts:
  - { label: 'Start, daily', value: 75 mg }
  - { label: Usual daily limit, value: 200 mg }
interactions: It must be separated from an MAOI by 14 days. Cimetidine, fluoxetine and paroxetine raise its level. It strengthens adrenaline and decongestants, and adds to other sedating or drying medicines.
warnings: Overdose can be fatal, and it is not used just after a heart attack. Palpitations, a seizure, eye pain or being unable to pass urine needs urgent care. Do not drive if it makes you sleepy.
pregnancy: It has not been adequately studied in pregnant women.
breastfeeding: There is little information, and it could make a baby drowsy.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol's effects are exaggerated by it.
cautionWith: [heart_disease, epilepsy, thyroid_disease, liver_disease]
