name: Temazepam
ingredients: [temazepam]
route: oral
class: Benzodiazepine sleeping tablet
category: mental_health
otherNames: []
brands: [Restoril, Normison, Temaze]
setId: 08183adb-af12-fcb2-e063-6394a90afea4
boxedWarning: With opioids it can cause coma and death. It can be misused and is addictive, and stopping abruptly after regular use can cause life-threatening withdrawal, including seizures.
uses: Treats insomnia for a short spell.
dosage: Adults usually take 15 mg at bedtime, within a range of 7.5 to 30 mg, for 7 to 10 days. Older or frail people start on 7.5 mg.
doseFacts:
  - { label: 'Adults, at bedtime', value: 15 mg }
  - { label: Older adults, value: 7.5 mg }
  - { label: Usual course, value: 7–10 days }
interactions: Opioids are the greatest danger. Other sleeping tablets, drowsy antihistamines, antipsychotics and gabapentinoids also deepen sedation and slow breathing.
warnings: Allow a full night's sleep, and do not drive if you are still groggy. It causes falls in older people and can worsen depression. Report sleepwalking or sleep-driving, and call an ambulance for anyone who cannot be woken.
pregnancy: This label rules it out in pregnancy. Late use can leave the newborn floppy or in withdrawal, so ask your prescriber how to come off it safely.
breastfeeding: It may make a breastfed baby sleepy or slow to feed. Do not share a bed with the baby after a dose.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Do not drink with it; the two together can stop your breathing.
cautionWith: [copd, depression_or_anxiety]
