name: Protriptyline
ingredients: [protriptyline]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: [protriptyline hydrochloride]
brands: [Vivactil, Concordin]
setId: a023e637-bee9-8c86-e053-2a95a90aa488
boxedWarning: Young people up to age 24 have a higher risk of suicidal thoughts when starting an antidepressant. Seek help at once for agitation or worsening mood. It is not approved for children.
uses: Treats depression, particularly when a person is withdrawn and low in energy.
dosage: Adults start low and usually take up to 40 mg a day in three or four doses, never more than 60 mg. Increases go on the morning dose. Older people need heart checks above 20 mg a day.
doseFacts:
  - { label: Adult daily limit, value: 60 mg }
interactions: Combining it with an MAOI has been fatal, so 14 days must separate them. Fluoxetine, paroxetine and cimetidine raise its level, tramadol adds to the seizure risk, and decongestants can push up blood pressure.
warnings: It can cause a racing or irregular heart and is not used soon after a heart attack; overdose is life-threatening. Get urgent help for eye pain, a seizure or being unable to pass urine.
pregnancy: There are no adequate studies in pregnancy, so review it with your prescriber.
breastfeeding: Levels in milk have not been reported, and better-known antidepressants are usually chosen.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: It can magnify the effects of alcohol.
cautionWith: [heart_disease, epilepsy, thyroid_disease]
