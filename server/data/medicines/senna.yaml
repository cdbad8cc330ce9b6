name: Senna
ingredients: ['sennosides, usp']
route: oral
class: Stimulant laxative
category: stomach
otherNames: [sennosides, senna glycosides]
brands: [Senokot, Ex-Lax, Geri-kot, Senna-Lax, Senexon, Sennatab, Perdiem]
setId: 509e1f54-3235-4606-b542-6a17f78cc354
isOverTheCounter: true
uses: Relieves occasional constipation, usually overnight.
dosage: From age 12, start with two 8.6 mg tablets at bedtime; the most is 4 tablets twice a day. Children from 6 start with one tablet. Strengths differ between brands, and use beyond 1 week needs a doctor's advice.
doseFacts:
  - { label: 'Age 12 and over, start', value: 2 × 8.6 mg }
  - { label: Longest use, value: 1 week }
interactions: Overuse lowers potassium, which matters if you take digoxin, water tablets or steroids.
warnings: Do not start it without advice if you have belly pain, vomiting or a change in bowel habit lasting two weeks. See a doctor if you bleed from the bottom or it produces nothing. Cramps are common.
pregnancy: Short use is not known to harm the baby, though fibre or macrogol is usually tried first. The label says to ask a health professional before taking it.
breastfeeding: Normal doses do not usually affect a breastfed baby's bowels, but the label tells you to get advice first.
pregnancyRisk: low
breastfeedingRisk: low
