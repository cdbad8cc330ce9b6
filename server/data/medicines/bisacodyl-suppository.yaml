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
warnings: Never swallow it. Ask a doctor first if you have belly pain or vomiting, and afterwards if you bleed, nothing happens or you need it for over a week.
pregnancy: Occasional use is not known to be harmful, though fibre and gentler laxatives are tried first.
breastfeeding: It is not thought to pass into milk.
pregnancyRisk: low
breastfeedingRisk: low
