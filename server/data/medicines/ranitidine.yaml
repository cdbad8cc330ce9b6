name: Ranitidine
ingredients: [ranitidine]
route: oral
class: H2 acid blocker
category: stomach
otherNames: [ranitidine hydrochloride]
brands: [Zantac, Zantac 150, Zantac 75, Rantac, Aciloc, Zinetac]
setId: 00df8a42-296f-80dd-98af-ee8b30eb38cc
isOverTheCounter: true
uses: Relieves and prevents heartburn. It was widely withdrawn in 2020 over an impurity, and Zantac 360 contains famotidine instead.
dosage: From age 12, take one 150 mg tablet with water when heartburn starts, or 30 to 60 minutes before a meal that causes it. Take no more than 2 in 24 hours, and see a doctor if you need it beyond 14 days.
doseFacts:
  - { label: Age 12 and over, value: 150 mg }
  - { label: Daily limit, value: 2 tablets }
interactions: Less acid means poorer absorption of ketoconazole, atazanavir, rilpivirine and some cancer tablets. Do not add other acid reducers.
warnings: Take old packs back to a pharmacy, as the impurity, NDMA, grows in storage and may cause cancer. Heartburn with sweating, breathlessness or spreading pain could be a heart attack. Painful swallowing or black stools needs a doctor.
pregnancy: Long use showed no harm to babies, but the label says to get advice first. Ask for a currently supplied alternative instead of using old stock.
breastfeeding: It enters milk without known ill effects, but the label says to ask before use. Famotidine is now the usual choice.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
