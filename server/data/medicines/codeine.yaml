name: Codeine
ingredients: [codeine]
route: oral
class: Opioid painkiller
category: pain
otherNames: [codeine phosphate, codeine sulfate, methylmorphine]
brands: [Galcodine]
setId: 5819bdf7-300e-45b8-8f3a-447b53656293
boxedWarning: It can cause addiction and fatal slowing of breathing, especially with sedatives or alcohol or if swallowed by a child. Some people convert it to morphine very fast, and children have died. Long use in pregnancy causes withdrawal in the newborn.
uses: Relieves mild to moderate pain when non-opioid painkillers have not been enough.
dosage: Adults take 15 to 60 mg, no more often than every 4 hours. Larger doses add side effects without more relief. The US label's ceiling is 360 mg in 24 hours, but your prescription may set a lower one.
doseFacts:
  - { label: Adult dose, value: 15–60 mg }
  - { label: Leave at least, value: 4 h }
interactions: Benzodiazepines and other sedatives raise the risk of overdose. It must not be taken within 14 days of an MAOI. Clarithromycin and ritonavir can strengthen it, and fluoxetine or paroxetine weaken it.
warnings: Never give it under age 12, or under 18 after tonsil or adenoid surgery. Shallow breathing, confusion or extreme sleepiness is an emergency. It commonly constipates, and must not be used with a blocked bowel or severe asthma.
pregnancy: Regular use can make the baby dependent, and use in labour can slow its breathing.
breastfeeding: Not advised. Babies have become over-sedated and died from morphine in the milk.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Do not drink while you are taking it.
cautionWith: [asthma, copd, kidney_disease, liver_disease, epilepsy]
