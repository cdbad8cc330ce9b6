name: Docusate
ingredients: [docusate]
route: oral
class: Stool softener
category: stomach
otherNames: [docusate sodium, dioctyl sodium sulfosuccinate, DSS]
brands:
  - Colace
  - Dulcolax Stool Softener
  - DulcoEase
  - Dioctyl
  - DOK
  - Surfak
  - Coloxyl
  - Silace
  - Diocto
  - Phillips' Stool Softener
setId: 025e03e0-e273-47ed-87f7-98e388abe047
isOverTheCounter: true
uses: Softens stools to relieve occasional constipation, usually within 12 to 72 hours.
dosage: From age 12, take 1 to 3 of the 100 mg capsules a day, together or spread out. Children from 2 to under 12 take 1 a day.
doseFacts:
  - { label: 'Daily, age 12 and over', value: 1–3 capsules }
  - { label: Each capsule, value: 100 mg }
interactions: Do not take it with mineral oil (liquid paraffin) unless a doctor says so.
warnings: Ask first if you have belly pain, vomiting or a lasting change in bowel habit. See a doctor for rectal bleeding or if you need it beyond a week.
pregnancy: Commonly used when fibre and fluids are not enough, though the label asks you to check with a professional.
breastfeeding: Very little is absorbed, and it is often given after birth. The pack is more cautious and says to ask first.
pregnancyRisk: low
breastfeedingRisk: low
