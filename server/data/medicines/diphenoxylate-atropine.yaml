name: Diphenoxylate with atropine
ingredients: [atropine, diphenoxylate]
route: oral
class: Anti-diarrhoea medicine
category: stomach
otherNames: [co-phenotrope]
brands: [Lomotil, Lonox]
setId: f94a0189-40d2-42e0-8d2b-c9dc433faad1
uses: Slows diarrhoea from age 13, alongside replacing lost fluids.
dosage: Start with two tablets four times a day, which is the maximum (20 mg of diphenoxylate). Cut down once it is controlled; sudden diarrhoea should ease within 48 hours.
doseFacts:
  - { label: Starting dose, value: Two tablets }
  - { label: 'Each day, at most', value: Four times }
interactions: Opioids, benzodiazepines and drowsy antihistamines add to sedation. Avoid MAOIs.
warnings: It can stop a young child's breathing, sometimes many hours later, so any swallowed by a child is an emergency. Do not use it for diarrhoea with blood or fever, or after antibiotics.
pregnancy: There are no adequate studies in pregnant women.
breastfeeding: Atropine enters milk, and the opioid part probably does too.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Do not drink with it, as drowsiness increases.
cautionWith: [liver_disease]
