name: Estazolam
ingredients: [estazolam]
route: oral
class: Benzodiazepine sleeping tablet
category: mental_health
otherNames: []
brands: [ProSom]
setId: 2f349a44-6d04-01d1-c8b7-12254aead77d
boxedWarning: With opioids it can slow breathing to the point of coma or death. It can be addictive, and stopping suddenly after regular use can cause life-threatening withdrawal, including seizures.
uses: A short-term treatment for trouble falling or staying asleep.
dosage: Adults take 1 mg at bedtime, and some need 2 mg. Small or frail older people may begin with 0.5 mg. After regular use your prescriber will reduce it in steps.
doseFacts:
  - { label: Usual start, value: 1 mg }
  - { label: When, value: At bedtime }
interactions: It must not be taken with ketoconazole or itraconazole; fluvoxamine, nefazodone and diltiazem can also raise its level. Opioids and other sedatives deepen its effect dangerously.
warnings: Drowsiness can last into the next day, making driving unsafe and falls more likely. Tell your prescriber about memory gaps, doing things while asleep or worsening mood.
pregnancy: Use late in pregnancy can leave a newborn sleepy, floppy or in withdrawal. Speak to your prescriber promptly rather than stopping abruptly.
breastfeeding: It may make a breastfed baby drowsy and slow to feed.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink with it, as the two together can suppress breathing.
cautionWith: [copd, depression_or_anxiety]
