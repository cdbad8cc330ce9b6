name: Flurazepam
ingredients: [flurazepam]
route: oral
class: Benzodiazepine sleeping tablet
category: mental_health
otherNames: []
brands: [Dalmane, Dalmadorm]
setId: 8f476891-1346-4e8c-ac1b-f8cbdc64f5a1
boxedWarning: With opioids it can stop your breathing. It can be addictive, and ending it suddenly after regular use can cause seizures.
uses: Treats insomnia for a short time.
dosage: At bedtime, women start on 15 mg and men on 15 or 30 mg. Older or frail people stay on 15 mg.
doseFacts:
  - { label: At bedtime, value: 15–30 mg }
interactions: Opioids are the greatest danger. Other sleeping tablets, antihistamines and seizure medicines add to the sedation.
warnings: It lingers for days, so driving and balance can be poor well into the next day. Report sleepwalking or worsening depression. A swollen tongue is an emergency.
pregnancy: Late in pregnancy it leaves the newborn floppy or in withdrawal. Ask how to come off it safely.
breastfeeding: It can build up in a baby, so a shorter-acting medicine is preferred.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Do not drink, even on the following day.
cautionWith: [copd, depression_or_anxiety, liver_disease]
