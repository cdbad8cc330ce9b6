name: Capecitabine
ingredients: [capecitabine]
route: oral
class: Chemotherapy tablet
category: cancer
otherNames: []
brands: [Xeloda]
setId: 007e3432-c8aa-2a76-52ba-c346924c08a7
boxedWarning: People who lack the enzyme DPD can die from its side effects, so a gene test comes first. With warfarin it can cause fatal bleeding, even weeks after treatment.
uses: Treats bowel, breast and certain other cancers.
dosage: The dose depends on body size, often 1,000 or 1,250 mg per square metre twice a day. It is typically taken for 14 days of each 21-day cycle. Follow your own chart exactly, including the days off.
interactions: Warfarin needs very close monitoring or replacing. It raises phenytoin levels, folinic acid increases its toxicity, and allopurinol should be avoided.
warnings: Ring your cancer team before the next dose for repeated diarrhoea, fever, mouth sores or painful, peeling hands and feet. Chest pain is an emergency.
pregnancy: It can harm or kill an unborn baby. Contraception is needed during treatment and for months after.
breastfeeding: Do not breastfeed during treatment or until your team says it has cleared.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Swallow the tablets with water within half an hour after a meal.
cautionWith: [kidney_disease, heart_disease]
