name: Cinacalcet
ingredients: [cinacalcet]
route: oral
class: Calcium-lowering medicine
category: hormones
otherNames: []
brands: [Sensipar, Mimpara]
setId: 6bad4e06-c0a1-4123-83c2-67d3b081e8a9
uses: Quietens overactive parathyroid glands in people on dialysis, and lowers high calcium caused by parathyroid disease.
dosage: Blood tests of calcium and parathyroid hormone set the dose. Swallow the tablets whole, with a meal or just after one.
interactions: Ketoconazole and itraconazole raise its level. It makes flecainide, metoprolol, carvedilol and tricyclic antidepressants build up.
warnings: Calcium can fall dangerously, so it is not started when the level is already low. Tingling, cramps or twitching needs a same-day test, and a seizure or fainting is an emergency.
pregnancy: Only a handful of pregnancies have been described.
breastfeeding: It enters the milk of rats; human milk has not been tested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [epilepsy, heart_failure, liver_disease, stomach_ulcer]
