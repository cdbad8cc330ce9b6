name: Triazolam
ingredients: [triazolam]
route: oral
class: Benzodiazepine sleeping tablet
category: mental_health
otherNames: []
brands: [Halcion]
setId: 0a96c618-1869-4cb6-b9f3-549e8581af72
boxedWarning: Taken with opioids it can stop breathing and kill. It carries a risk of misuse and addiction, and sudden withdrawal after regular use can be life-threatening.
uses: Helps adults sleep during a short bout of insomnia.
dosage: Take 0.25 mg just before bed, and never more than 0.5 mg, usually for 7 to 10 days. Older people start on 0.125 mg and go no higher than 0.25 mg.
doseFacts:
  - { label: 'Adults, at bedtime', value: 0.25 mg }
  - { label: 'Older adults, start', value: 0.125 mg }
interactions: Ketoconazole, itraconazole, nefazodone and ritonavir must not be taken with it, and clarithromycin and erythromycin also raise its level. Opioids and other sedatives dangerously deepen its effect.
warnings: It can cause memory gaps, daytime anxiety and doing things such as driving while asleep; tell your prescriber at once. It may worsen depression and sleep apnoea, and causes falls in older people.
pregnancy: Use late in pregnancy can make the newborn sedated or cause withdrawal. Ask your prescriber about a safe way off it.
breastfeeding: It may sedate a baby, so watch for sleepiness and poor feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Grapefruit juice increases its effect.
alcohol: Never mix it with alcohol.
cautionWith: [copd, depression_or_anxiety]
