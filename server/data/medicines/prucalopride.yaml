name: Prucalopride
ingredients: [prucalopride]
route: oral
class: Bowel stimulant
category: stomach
otherNames: []
brands: [Motegrity, Resolor]
setId: 4a519883-9231-4ed3-966a-8d9fdbf4a3ac
uses: Treats long-term constipation of no known cause in adults.
dosage: Take 2 mg once a day, or 1 mg with severe kidney disease.
doseFacts:
  - { label: Adults, value: 2 mg }
  - { label: Taken, value: Once a day }
interactions: Its label names no important interactions.
warnings: Call your prescriber at once about low mood or thoughts of self-harm. A blocked or torn bowel, Crohn's disease or ulcerative colitis rules it out.
pregnancy: Only a few pregnancies have been reported.
breastfeeding: It passes into milk, with unknown effects.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [kidney_disease, depression_or_anxiety]
