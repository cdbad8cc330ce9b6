name: Exemestane
ingredients: [exemestane]
route: oral
class: Aromatase inhibitor
category: cancer
otherNames: []
brands: [Aromasin]
setId: 1841ec12-3f4f-4b87-b719-fd0b4d9eaffb
uses: Treats hormone-sensitive breast cancer after the menopause, often following tamoxifen.
dosage: Take one 25 mg tablet each day after a meal.
doseFacts:
  - { label: After a meal, value: 25 mg }
  - { label: Taken, value: Once a day }
interactions: Oestrogens undo its work. Rifampin, phenytoin, carbamazepine and St John's wort lower its level, so the dose may need raising.
warnings: It thins the bones, so vitamin D and bone density are checked. Hot flushes and aching joints are common; tell your team if they make it hard to carry on.
pregnancy: It can harm an unborn baby. Anyone who could conceive needs contraception.
breastfeeding: Do not breastfeed while on it or in the month after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
