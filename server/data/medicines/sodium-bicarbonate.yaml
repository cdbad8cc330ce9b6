name: Sodium bicarbonate
ingredients: [sodium bicarbonate]
route: oral
class: Antacid
category: stomach
otherNames: [bicarbonate of soda, baking soda, sodium hydrogen carbonate]
brands: []
setId: ebf340c9-0b6d-13d2-e053-2995a90ae338
isOverTheCounter: true
uses: Neutralises stomach acid for quick relief of heartburn and indigestion. Kidney specialists also prescribe it to correct acid in the blood.
dosage: For heartburn, adults under 60 take 1 to 4 of the 650 mg tablets every 4 hours, up to 24 a day. From age 60, take 1 or 2, up to 12 a day. Do not stay on the top dose for more than 2 weeks.
doseFacts:
  - { label: Under 60, value: 1–4 tablets }
  - { label: Age 60 and over, value: 1–2 tablets }
  - { label: Every, value: 4 h }
interactions: It reduces absorption of iron, tetracyclines and ketoconazole, so keep other medicines two hours away. Regular use lowers lithium levels and prolongs the effect of amphetamines.
warnings: It is high in sodium, so ask first if you have heart failure, high blood pressure or kidney disease. Never take it on an overfull stomach, and get urgent care for severe belly pain afterwards.
pregnancy: Its sodium can add to fluid retention, so a calcium or alginate antacid is a better choice.
breastfeeding: Occasional doses are not expected to affect the baby.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [heart_failure, high_blood_pressure]
