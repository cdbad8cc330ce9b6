name: Bisacodyl suppository
ingredients: [bisacodyl]
route: rectal
class: Stimulant laxative
category: stomach
otherNames: []
brands: [Dulcolax Suppositories, The Magic Bullet]
setId: 015e41d2-7543-4210-8345-626f5ae5f81d
isOverTheCounter: true
uses: Relieves occasional constipation, usually within an hour.
dosage: From age 12, unwrap 1 suppository (10 mg) and put it into the back passage, once a day at most. Children from 6 to under 12 use half of one. It is not for younger children.
doseFacts:
  - { label: Age 12 and over, value: 10 mg }
  - { label: At most, value: Once a day }
interactions: Frequent use can lower potassium, which matters with water tablets or digoxin.
warnings: Never swallow it. Do not use it while you have belly pain, nausea or vomiting. See a doctor if you bleed, nothing happens or you need it for over a week.
pregnancy: Occasional use is not known to be harmful, though fibre and gentler laxatives are tried first. The label wants you to get advice before using it.
breastfeeding: It is not thought to pass into milk, but the pack says to ask first.
pregnancyRisk: low
breastfeedingRisk: low
