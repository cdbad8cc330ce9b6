name: Carisoprodol
ingredients: [carisoprodol]
route: oral
class: Muscle relaxant
category: pain
otherNames: []
brands: [Soma, Carisoma, Vanadom]
setId: 94f74800-1f0d-7814-e053-2a95a90a4f63
uses: Relieves the discomfort of a recent muscle strain or spasm in adults.
dosage: Take 250 to 350 mg three times a day and at bedtime, for no longer than two or three weeks.
doseFacts:
  - { label: Adult dose, value: 250–350 mg }
  - { label: Each day, value: Four times }
interactions: Opioids, benzodiazepines and tricyclic antidepressants add to its sedation. Omeprazole and fluvoxamine raise its level.
warnings: It can be habit-forming, has caused road accidents, and may cause fits in overdose or withdrawal. People with acute porphyria must not take it.
pregnancy: Human data are scant; in animals it slowed growth.
breastfeeding: It concentrates in milk and may sedate the baby or reduce supply.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Avoid alcohol, which adds to the sedation.
