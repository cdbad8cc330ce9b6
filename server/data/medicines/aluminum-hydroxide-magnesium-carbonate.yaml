name: Aluminum hydroxide with magnesium carbonate
ingredients: [aluminum hydroxide, magnesium carbonate]
route: oral
class: Antacid
category: stomach
otherNames: []
brands: [Gaviscon Extra Strength Antacid, Acid Gone]
setId: 4498104a-e41d-41d9-9aed-01904d91af87
isOverTheCounter: true
uses: Relieves heartburn and acid indigestion. Gaviscon sold outside the US has other ingredients, chiefly alginate.
dosage: Chew 2 to 4 tablets after meals and at bedtime, then drink some water. Take no more than 16 a day, and not that many for over 2 weeks.
doseFacts:
  - { label: One dose, value: 2–4 tablets }
  - { label: Daily limit, value: 16 tablets }
interactions: It blocks many medicines, including some antibiotics, thyroid hormone, iron and HIV tablets. Ask how far apart to take them.
warnings: Aluminium and magnesium build up in kidney disease, and it contains sodium. Heartburn that keeps returning needs a doctor.
pregnancy: Occasional antacids at the usual dose are considered safe.
breastfeeding: Very little is absorbed or reaches the milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, heart_failure]
