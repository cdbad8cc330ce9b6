name: Flibanserin
ingredients: [flibanserin]
route: oral
class: Medicine for low sexual desire
category: womens_health
otherNames: []
brands: [Addyi]
setId: 3819daf3-e935-2c53-c527-e1d57922f394
boxedWarning: Blood pressure can drop far enough to make you faint if it is taken near alcohol, with medicines that slow its breakdown, or with any liver impairment.
uses: For women under 65 who are distressed by a loss of sexual desire that has no other cause.
dosage: Take 100 mg at bedtime and never by day. Your prescriber reviews it after 8 weeks.
doseFacts:
  - { label: At bedtime, value: 100 mg }
interactions: Fluconazole, ketoconazole, clarithromycin, erythromycin, ciprofloxacin, diltiazem, verapamil and many HIV medicines must not be taken with it. Sedatives add to the sleepiness.
warnings: Do not drive for six hours after a dose. If you feel faint, lie flat, and get help if it does not pass.
pregnancy: It has not been studied in pregnant women.
breastfeeding: It could sedate a baby, so breastfeeding is not advised.
pregnancyRisk: unknown
breastfeedingRisk: avoid
alcohol: Wait two hours after one or two drinks, and miss the dose after three or more. Drink nothing more until the next day.
cautionWith: [liver_disease]
