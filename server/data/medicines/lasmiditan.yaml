name: Lasmiditan
ingredients: [lasmiditan]
route: oral
class: Migraine medicine
category: nerves
otherNames: []
brands: [Reyvow]
setId: aea3358c-ff41-4490-9e6d-c7bf7b3de13f
uses: Treats a migraine attack in adults.
dosage: Swallow 50, 100 or 200 mg whole, only once in 24 hours. Do not drive for at least 8 hours afterwards.
doseFacts:
  - { label: One dose, value: 50–200 mg }
  - { label: Daily limit, value: One dose }
interactions: Sedatives add to drowsiness, and antidepressants to the risk of serotonin syndrome. It slows the pulse a little more with propranolol, and can raise digoxin.
warnings: It impairs driving even when you feel fine. Agitation with fever and twitching needs emergency care. Taking it often can cause more headaches.
pregnancy: Animal studies raised concerns, and human data are lacking.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol worsens the dizziness and sedation.
cautionWith: [liver_disease]
