name: Docusate with senna
ingredients: [docusate, 'sennosides, usp']
route: oral
class: Stool softener with stimulant laxative
category: stomach
otherNames: [senna with docusate, sennosides with docusate]
brands: [Senokot-S, Senna-S, Peri-Colace, Senna Plus, Colace 2-in-1, Coloxyl with Senna, Senexon-S]
setId: null
isOverTheCounter: true
uses: Softens stools and prompts the bowel to move, for occasional constipation or that caused by opioids.
dosage: Take it as the pack directs, usually at bedtime with water. It tends to work by morning.
interactions: Do not take it with mineral oil. Heavy use can lower potassium, a concern with digoxin or water tablets.
warnings: It may cause cramps and discolour urine. Seek advice for belly pain with vomiting, rectal bleeding or constipation lasting over a week.
pregnancy: Used for short spells when fibre and fluids have not worked.
breastfeeding: Commonly given after birth, and not expected to upset the baby at usual doses.
pregnancyRisk: low
breastfeedingRisk: low
