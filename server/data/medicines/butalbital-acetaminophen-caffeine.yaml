name: Butalbital with acetaminophen and caffeine
ingredients: [acetaminophen, butalbital, caffeine]
route: oral
class: Barbiturate headache reliever
category: pain
otherNames: [butalbital with paracetamol and caffeine, butalbital/APAP/caffeine]
brands: [Fioricet, Esgic, Zebutal, Capacet, Vanatol]
setId: f6bd2076-869e-40de-94ce-6be43d50f680
boxedWarning: Its acetaminophen can cause liver failure, mostly when the day's total from all products passes 4,000 mg.
uses: Relieves tension headaches.
dosage: Take one or 2 tablets every 4 hours when needed, up to 6 in a day. It is meant for occasional use.
doseFacts:
  - { label: Most per dose, value: 2 tablets }
  - { label: Every, value: 4 h }
  - { label: Daily limit, value: 6 tablets }
interactions: Opioids, sleeping tablets, tranquillisers and MAOI antidepressants deepen the drowsiness. Avoid other products with acetaminophen (paracetamol).
warnings: Butalbital is habit-forming and can make driving unsafe. An overdose needs emergency care even without symptoms. People with porphyria must not take it.
pregnancy: It has barely been studied, and a newborn had withdrawal fits after regular use late in pregnancy.
breastfeeding: All three ingredients enter milk and could affect the baby. Ask about another headache treatment.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: 'Do not drink: alcohol adds to the sedation and the strain on the liver.'
cautionWith: [liver_disease]
