name: Cimetidine
ingredients: [cimetidine]
route: oral
class: H2 acid reducer
category: stomach
otherNames: []
brands: [Tagamet, Tagamet HB]
setId: 01997826-7ca1-473e-bfc9-075b14b58a35
isOverTheCounter: true
uses: Reduces stomach acid to heal ulcers and relieve reflux and heartburn.
dosage: On prescription, a duodenal ulcer usually takes 800 mg at bedtime, and reflux damage 800 mg twice a day for 12 weeks. Shop-bought heartburn tablets are much weaker and have their own limit.
interactions: It makes many medicines build up, including warfarin, phenytoin, theophylline and some antidepressants, and must not be taken with dofetilide. Take antacids at a different time.
warnings: It can cause confusion in older people or with weak kidneys. Trouble swallowing, weight loss, vomiting blood or black stools needs a doctor rather than more tablets.
pregnancy: Controlled studies are lacking; ask which acid reducer suits you best.
breastfeeding: It concentrates in milk, so famotidine is usually preferred.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [kidney_disease]
