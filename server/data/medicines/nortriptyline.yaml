name: Nortriptyline
ingredients: [nortriptyline]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: [nortriptyline hydrochloride]
brands: [Pamelor, Aventyl, Allegron]
setId: cb4d1a69-60ae-4fdc-8af8-059959cf7265
boxedWarning: In people under 25, antidepressants can increase suicidal thinking and behaviour. Family and carers should watch for changes in the first months. It is not approved for children.
uses: Treats depression. Doctors also prescribe lower doses for nerve pain and to prevent migraine.
dosage: For depression, adults begin low and build up to 25 mg three or four times a day, or the whole amount once a day, never above 150 mg daily. Older people take 30 to 50 mg a day.
doseFacts:
  - { label: 'Older adults, daily', value: 30–50 mg }
  - { label: Adult daily limit, value: 150 mg }
interactions: Leave 14 days between it and an MAOI. Fluoxetine, paroxetine, quinidine and cimetidine raise its level, while tramadol and other antidepressants can cause serotonin syndrome. Bladder medicines and drowsy antihistamines worsen dry mouth and confusion.
warnings: An overdose can stop the heart, so store it securely; it is not used soon after a heart attack. Get urgent help for fainting, palpitations, a seizure, eye pain or being unable to pass urine. It can make you too sleepy to drive.
pregnancy: Its safety in pregnancy has not been established. Your prescriber will weigh that against the depression returning.
breastfeeding: The label says its safety is not established, although reported levels in breastfed babies are usually very low. Look out for unusual sleepiness.
pregnancyRisk: unknown
breastfeedingRisk: low
alcohol: It exaggerates the effects of alcohol.
cautionWith: [heart_disease, epilepsy, thyroid_disease]
