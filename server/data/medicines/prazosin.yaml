name: Prazosin
ingredients: [prazosin]
route: oral
class: Alpha blocker
category: heart
otherNames: [prazosin hydrochloride]
brands: [Minipress, Hypovase]
setId: b55790fa-2413-4243-83ec-0391b2effe11
uses: Lowers high blood pressure. It is also prescribed, outside its label, for nightmares after trauma.
dosage: For blood pressure, adults start on 1 mg two or three times a day. It is raised slowly, and most people end up on 6 to 15 mg a day in divided doses.
doseFacts:
  - { label: Starting dose, value: 1 mg }
  - { label: Usual daily total, value: 6–15 mg }
interactions: Water tablets, beta blockers and other blood pressure medicines add to the drop in pressure, as do sildenafil and tadalafil.
warnings: The first dose, or an increase, can make you faint within an hour or two, so take it at bedtime and do not drive. Tell an eye surgeon before cataract surgery. An erection lasting over four hours is an emergency.
pregnancy: Animal studies found no birth defects, but human experience is limited.
breastfeeding: Small amounts appear in milk, and their effect has not been studied.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol makes dizziness and fainting more likely.
