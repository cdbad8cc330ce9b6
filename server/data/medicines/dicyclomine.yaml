name: Dicyclomine
ingredients: [dicyclomine]
route: oral
class: Gut antispasmodic
category: stomach
otherNames: [dicycloverine]
brands: [Bentyl, Merbentyl]
setId: 6d7e73b0-3f7e-462f-92eb-cc82919c8095
uses: Eases the cramps of irritable bowel syndrome.
dosage: Adults start on 20 mg four times a day. After a week that may be raised to 40 mg each time. It should be reviewed if it has not helped within 2 weeks.
doseFacts:
  - { label: Adult start, value: 20 mg }
  - { label: Each day, value: Four times }
interactions: Antihistamines, tricyclics and bladder medicines add to its drying effects. It opposes glaucoma drops, and antacids reduce its absorption.
warnings: It reduces sweating, so heatstroke is a risk. It can blur sight and confuse older people. It is not for babies, or anyone with glaucoma, myasthenia gravis, severe ulcerative colitis, reflux damage to the gullet, or a blocked bowel or bladder.
pregnancy: Studies of lower doses in early pregnancy found no increase in malformations. The label's own, higher doses have not been studied, so it is kept for clear need.
breastfeeding: "It must not be used: it enters milk and can disturb a baby's breathing."
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [heart_disease]
