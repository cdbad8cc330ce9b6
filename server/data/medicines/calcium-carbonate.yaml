name: Calcium carbonate
ingredients: [calcium carbonate]
route: oral
class: Antacid and calcium source
category: stomach
otherNames: []
brands: [Tums, Calcichew, Adcal, Cal-Gest, Remegel, Titralac, Cal-Sup, Alka-Mints]
setId: 15d3c559-2366-49b8-93ec-60a25dbde14d
isOverTheCounter: true
uses: Quickly relieves heartburn and acid indigestion. It is also taken as a calcium supplement.
dosage: From age 12, chew 2 to 4 extra-strength (750 mg) tablets when symptoms come. The limit is 10 in 24 hours, or 6 if you are pregnant. Stronger tablets and supplements such as Calcichew or Adcal allow far fewer.
doseFacts:
  - { label: Extra strength, value: 2–4 tablets }
  - { label: Daily limit, value: 10 tablets }
  - { label: Limit if pregnant, value: 6 tablets }
interactions: It stops levothyroxine, iron, bisphosphonates, dolutegravir and some antibiotics from being absorbed. A pharmacist can tell you how to space them.
warnings: Overuse can raise blood calcium and harm the kidneys. See a doctor if you still need it after 2 weeks.
pregnancy: A common choice for heartburn in pregnancy, within the lower daily limit.
breastfeeding: Normal doses are fine while breastfeeding.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
