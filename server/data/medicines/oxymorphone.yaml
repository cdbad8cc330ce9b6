name: Oxymorphone
ingredients: [oxymorphone]
route: oral
class: Strong opioid painkiller
category: pain
otherNames: []
brands: [Opana, Opana ER]
setId: 06af7dff-c261-4c03-9cd9-0605c42507fa
boxedWarning: It is addictive and can fatally slow breathing, above all with alcohol or sedatives, or if a child swallows it. Long use in pregnancy causes withdrawal in the newborn.
uses: Relieves severe pain that other painkillers cannot.
dosage: Your prescriber sets the lowest dose that works, from your pain and the opioids you have had before. Never take extra.
interactions: Benzodiazepines, gabapentin and other sedatives can stop your breathing with it. Avoid MAO inhibitors.
warnings: 'Slow breathing or being hard to wake is an overdose: give naloxone and call an ambulance. It is ruled out by severe asthma, weak breathing, a blocked bowel or moderate to severe liver disease.'
pregnancy: Regular use makes the baby dependent, so the birth team must know.
breastfeeding: Watch the baby closely for limpness, sleepiness or slow breathing.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Take it on an empty stomach, because food increases what is absorbed.
alcohol: Any alcohol can raise its level enough to kill.
cautionWith: [asthma, copd, liver_disease, kidney_disease, epilepsy]
