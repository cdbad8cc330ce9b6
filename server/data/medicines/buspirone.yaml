name: Buspirone
ingredients: [buspirone]
route: oral
class: Anti-anxiety medicine
category: mental_health
otherNames: []
brands: [BuSpar, Vanspar, Bucapsol]
setId: fa4d5cac-f687-4440-99d2-8bb27cf2f4ed
uses: Eases ongoing anxiety when taken regularly.
dosage: Adults start on 7.5 mg twice a day. It can be raised by 5 mg a day every 2 to 3 days; 20 to 30 mg a day is common and 60 mg is the limit.
doseFacts:
  - { label: Starting dose, value: 7.5 mg }
  - { label: How often, value: Twice a day }
  - { label: Daily limit, value: 60 mg }
interactions: It must not be used within 14 days of an MAOI. Other serotonin-raising medicines risk serotonin syndrome. Erythromycin, itraconazole, diltiazem and verapamil raise its level.
warnings: It may cause dizziness, so see how you feel before driving. Agitation with sweating, fever and twitching needs emergency care.
pregnancy: Animal studies showed no harm, but human studies are lacking.
breastfeeding: The amount in milk is not known, and the label suggests avoiding it where possible.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Take it always with food or always without. Avoid large amounts of grapefruit juice.
cautionWith: [liver_disease, kidney_disease]
