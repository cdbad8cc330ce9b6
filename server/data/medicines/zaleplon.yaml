name: Zaleplon
ingredients: [zaleplon]
route: oral
class: Sleeping tablet
category: mental_health
otherNames: []
brands: [Sonata]
setId: a1277ef5-6072-43ff-a6ce-0a7cea58b7cb
boxedWarning: People have walked, driven and been killed while not fully awake after taking it. If anything like that happens, speak to your prescriber before another dose.
uses: Helps you fall asleep, for short spells of insomnia. It does not keep you asleep.
dosage: Most adults take 10 mg on going to bed, and never more than 20 mg. Older people and those with milder liver trouble take 5 mg. The limit in old age is 10 mg, and it is not advised in severe liver disease.
doseFacts:
  - { label: Most adults, value: 10 mg }
  - { label: Older people, value: 5 mg }
interactions: Opioids and other sedatives add to it. Cimetidine raises its level and rifampin lowers it.
warnings: Take it only once you are ready to sleep, as it acts fast and can blank out memory. A swollen tongue or throat is an emergency. Report worsening mood.
pregnancy: It has not been studied in pregnant women, and is not recommended.
breastfeeding: A small amount enters milk, peaking about an hour after a dose.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Do not take it after drinking.
cautionWith: [liver_disease, depression_or_anxiety]
