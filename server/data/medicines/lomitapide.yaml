name: Lomitapide
ingredients: [lomitapide]
route: oral
class: Specialist cholesterol medicine
category: heart
otherNames: []
brands: [Juxtapid, Lojuxta]
setId: 61a0be9d-ee58-43e0-b5cb-141011835081
boxedWarning: It can inflame the liver and make fat build up in it, which may lead to cirrhosis. It is supplied only through a programme with regular liver tests.
uses: Lowers LDL cholesterol in homozygous familial hypercholesterolaemia, a rare inherited condition.
dosage: Adults start on 5 mg a day, rising over months to at most 60 mg, with liver tests before each step. Children aged 2 to 15 start on 2 mg. You will need vitamin E and fatty acid supplements.
doseFacts:
  - { label: Adult start, value: 5 mg a day }
  - { label: Adult limit, value: 60 mg a day }
interactions: Clarithromycin, erythromycin, azole antifungals, diltiazem, verapamil and HIV protease inhibitors must not be taken with it. It raises warfarin, simvastatin and lovastatin levels.
warnings: Most people get diarrhoea or nausea, which can stop other tablets being absorbed. Report yellow skin, dark urine or unusual tiredness at once.
pregnancy: It must not be used in pregnancy. A negative test and reliable contraception are required.
breastfeeding: Breastfeeding is not advised because of possible serious effects on the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Follow a very low-fat diet, avoid grapefruit, and take it at least two hours after your evening meal.
alcohol: Have no more than one drink a day, as alcohol adds to liver fat.
cautionWith: [liver_disease]
