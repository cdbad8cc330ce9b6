name: Avanafil
ingredients: [avanafil]
route: oral
class: Erection medicine
category: urinary
otherNames: []
brands: [Stendra, Spedra]
setId: 1d04e17d-7399-430a-a8bb-fa1912b155e9
uses: Helps men get and keep an erection.
dosage: Start with 100 mg about 15 minutes before sex. The prescriber may change that to 50 or 200 mg. Never take more than one dose in a day.
doseFacts:
  - { label: Usual start, value: 100 mg }
  - { label: At most, value: Once a day }
interactions: Nitrates, poppers and riociguat can make blood pressure collapse and must never be combined with it. Ketoconazole, ritonavir and clarithromycin rule it out too. Alpha blockers, erythromycin and diltiazem call for the lowest dose.
warnings: An erection lasting four hours, or sudden loss of sight or hearing, is an emergency. If you get chest pain, tell the ambulance crew that you took it.
pregnancy: It is not meant for women and has not been tested in pregnancy.
breastfeeding: There is no information on its use while breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Grapefruit juice may raise its level.
alcohol: Several drinks with it can leave you dizzy or faint.
cautionWith: [heart_disease, stroke]
