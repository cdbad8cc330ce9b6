name: Vandetanib
ingredients: [vandetanib]
route: oral
class: Targeted thyroid cancer medicine
category: cancer
otherNames: []
brands: [Caprelsa]
setId: e5721cb8-4185-47b9-bbb3-1c587e558a03
boxedWarning: It prolongs the QT interval and has caused sudden death. It must not be used with long QT syndrome or low calcium, potassium or magnesium, and these need regular checks.
uses: Treats medullary thyroid cancer that is growing or causing symptoms and cannot be removed.
dosage: Take 300 mg once a day, or 200 mg with moderate kidney disease. Do not crush the tablets; they can be stirred into plain water. Skip a missed dose if the next is due within 12 hours.
doseFacts:
  - { label: Once a day, value: 300 mg }
interactions: Avoid amiodarone, sotalol, clarithromycin, methadone and others that prolong the QT interval. Rifampin and St John's wort weaken it. It raises metformin and digoxin levels.
warnings: Fainting, breathlessness, bleeding, stroke signs or peeling skin is an emergency. Report diarrhoea early, because it drains the salts that steady the heart. Protect your skin from the sun.
pregnancy: It can harm the baby and lingers for months, so contraception must continue well after the last dose.
breastfeeding: Do not breastfeed during treatment or for four months afterwards.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, heart_failure, high_blood_pressure, kidney_disease, liver_disease]
