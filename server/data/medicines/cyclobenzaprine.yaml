name: Cyclobenzaprine
ingredients: [cyclobenzaprine]
route: oral
class: Muscle relaxant
category: pain
otherNames: []
brands: [Flexeril, Amrix, Fexmid, Miosan]
setId: e4ed7ad2-cf58-4fdb-bc8c-d89f23b01210
uses: Eases painful muscle spasm for a short time, along with rest and physiotherapy.
dosage: Most people take 5 mg three times a day, raised to 10 mg each time if needed, for two or three weeks at most. Older people and those with liver trouble take it less often. Amrix slow-release capsules are taken only once a day.
doseFacts:
  - { label: Dose, value: 5–10 mg }
  - { label: Each day, value: Three times }
interactions: Within 14 days of an MAOI it can be fatal. Antidepressants and tramadol risk serotonin syndrome, and sedatives add to drowsiness.
warnings: It often causes sleepiness and a dry mouth. It is not for people with a recent heart attack, a rhythm problem, heart failure or an overactive thyroid.
pregnancy: Animal studies showed no harm; it has not been well studied in women.
breastfeeding: It has not been measured in milk, though related medicines do get in.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: It strengthens the effects of alcohol.
cautionWith: [heart_disease, heart_failure, thyroid_disease, liver_disease]
