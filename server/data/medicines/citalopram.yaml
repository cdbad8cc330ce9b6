name: Citalopram
ingredients: [citalopram]
route: oral
class: SSRI antidepressant
category: mental_health
otherNames: [citalopram hydrobromide]
brands: [Celexa, Cipramil]
setId: 7307df53-d570-4e26-971d-e97522ccce7f
boxedWarning: Suicidal thoughts can increase in people under 25 taking antidepressants, mostly in the first months. Seek help at once if your mood darkens.
uses: Treats depression in adults.
dosage: Start with 20 mg once a day; after at least a week it may go to 40 mg, the maximum. The limit is 20 mg if you are over 60, have liver disease or take cimetidine or a similar medicine.
doseFacts:
  - { label: Usual start, value: 20 mg }
  - { label: Daily limit, value: 40 mg }
  - { label: Limit over age 60, value: 20 mg }
interactions: It must not be taken with pimozide or within 14 days of an MAOI. Tramadol, triptans and St John's wort risk serotonin syndrome. Anti-inflammatories and blood thinners add to bleeding, and QT-lengthening medicines to rhythm problems.
warnings: Fainting or palpitations need urgent care, as does fever with agitation and twitching. It can lower sodium in older people. Come off it gradually with your prescriber.
pregnancy: Late use can make a newborn jittery or slow to breathe, and slightly raises bleeding after birth. Untreated depression is harmful too, so talk before changing it.
breastfeeding: It enters milk, and a few babies have been sleepy or fed poorly.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: The label advises against drinking during treatment.
cautionWith: [heart_disease, heart_failure, liver_disease, epilepsy]
