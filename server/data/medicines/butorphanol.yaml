name: Butorphanol nasal spray
ingredients: [butorphanol]
route: nasal
class: Opioid painkiller
category: pain
otherNames: []
brands: [Stadol, Stadol NS]
setId: 412499ce-db93-4943-ae1a-564c27b1fb16
boxedWarning: It is addictive, and can slow breathing fatally, above all with sedatives or alcohol. One spray can kill a child. Long use in pregnancy causes withdrawal in the newborn.
uses: Relieves pain that is severe enough for an opioid when other treatments fall short.
dosage: The usual dose is 1 mg, which is one spray in one nostril. A second may follow after 60 to 90 minutes if needed. Then wait 3 to 4 hours before starting again.
doseFacts:
  - { label: One dose, value: 1 mg }
interactions: Benzodiazepines, sleeping tablets and gabapentin add to the effect on breathing. In someone taking another opioid regularly it can set off withdrawal.
warnings: If someone barely breathes or will not wake after a spray, call an ambulance and give naloxone. It is not for people with severe asthma or a blocked bowel. Keep it locked away, and do not drive after a dose.
pregnancy: Regular use makes the baby dependent, so your maternity team needs to know.
breastfeeding: Some enters milk. Unusual sleepiness or limpness in the baby is an emergency.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink; together they can stop your breathing.
cautionWith: [asthma, copd, liver_disease, kidney_disease]
