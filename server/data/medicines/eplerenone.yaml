name: Eplerenone
ingredients: [eplerenone]
route: oral
class: Potassium-sparing aldosterone blocker
category: heart
otherNames: []
brands: [Inspra]
setId: bcd7595f-700f-48ba-bf83-05a995ce0731
uses: Lowers high blood pressure. It is also prescribed for heart failure after a heart attack.
dosage: For blood pressure, take 50 mg once a day; the full effect shows within 4 weeks. It can be raised to 50 mg twice a day, and no further. Heart failure has its own schedule.
doseFacts:
  - { label: Blood pressure start, value: 50 mg a day }
  - { label: Daily limit, value: 100 mg }
interactions: It must not be taken with ketoconazole, itraconazole, clarithromycin or ritonavir, nor, for blood pressure, with potassium supplements, spironolactone or amiloride. ACE inhibitors, medicines such as losartan and anti-inflammatories all add to the risk of high potassium.
warnings: Potassium can climb high enough to upset the heartbeat, especially with kidney disease or diabetes, so it is tested before you start and soon after. It is ruled out if potassium is already high or the kidneys are very weak. Get urgent care for muscle weakness or palpitations.
pregnancy: There are only a few case reports, too few to judge. Animal studies found no harm.
breastfeeding: It enters the milk of rats; there is no information in people.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Avoid potassium-based salt substitutes.
cautionWith: [kidney_disease, diabetes]
