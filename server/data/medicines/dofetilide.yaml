name: Dofetilide
ingredients: [dofetilide]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Tikosyn]
setId: cff8d66a-ed43-46dd-97de-3dd21a7f2572
boxedWarning: It can itself cause a dangerous rhythm, so starting or restarting it takes at least 3 days in hospital on a heart monitor.
uses: Restores and keeps a normal rhythm in atrial fibrillation or flutter.
dosage: The hospital chooses 125, 250 or 500 mcg twice a day from your kidney tests and heart tracings. Never make up a missed dose.
interactions: It must not be taken with verapamil, cimetidine, trimethoprim, ketoconazole, hydrochlorothiazide, prochlorperazine, megestrol or dolutegravir. Other QT-lengthening medicines are risky too.
warnings: It must not be used with long QT syndrome or severe kidney disease. Call an ambulance for fainting or a racing heart. Report vomiting, diarrhoea or heavy sweating promptly, because low potassium increases the danger.
pregnancy: It harmed growth and survival in unborn animals, so it needs specialist review.
breastfeeding: The label advises against breastfeeding; milk has not been tested.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Grapefruit juice may raise its level.
cautionWith: [kidney_disease]
