name: Oxazepam
ingredients: [oxazepam]
route: oral
class: Benzodiazepine
category: mental_health
otherNames: []
brands: [Serax, Serepax, Murelax, Alepam]
setId: 03440821-831c-4085-98f9-faa88e98c503
boxedWarning: Combined with opioids it can cause coma and death. It can be misused and cause dependence, and sudden withdrawal can be life-threatening.
uses: Gives short-term relief from anxiety, and eases alcohol withdrawal.
dosage: For milder anxiety the dose is 10 to 15 mg, three or four times a day, and for severe anxiety 15 to 30 mg. Older people begin at 10 mg three times a day.
doseFacts:
  - { label: Milder anxiety, value: 10–15 mg }
interactions: Opioids, sleeping tablets and drowsy antihistamines add to its effect on alertness and breathing.
warnings: It causes drowsiness and falls, so take care with driving and stairs. Slow breathing is an emergency. After regular use it has to be tapered.
pregnancy: Babies exposed near birth can be sedated or go through withdrawal.
breastfeeding: A little passes into milk, so check that the baby wakes and feeds well.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Drinking with it can dangerously slow breathing.
cautionWith: [copd, depression_or_anxiety]
