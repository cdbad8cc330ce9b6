name: Famotidine
ingredients: [famotidine]
route: oral
class: H2 acid blocker
category: stomach
otherNames: []
brands: [Pepcid, Pepcid AC, Zantac 360, Fluxid, Famocid, Pepcidine]
setId: 4c6f4f9e-f3f5-4ecf-9f40-887e037e8847
isOverTheCounter: true
uses: Reduces stomach acid to ease heartburn and reflux and to heal stomach or duodenal ulcers.
dosage: On prescription, people weighing 40 kg or more take 20 mg twice a day for reflux, for up to 6 weeks, or 40 mg once a day for an ulcer, for up to 8 weeks. Kidney disease calls for less. If you bought it yourself, keep to the limit on the pack.
doseFacts:
  - { label: 'Reflux, twice a day', value: 20 mg }
  - { label: 'Ulcer, once a day', value: 40 mg }
interactions: Medicines that need stomach acid, such as dasatinib, erlotinib, atazanavir, rilpivirine and itraconazole, may not work as well. It may raise tizanidine levels.
warnings: Older people and those with weak kidneys can become confused or drowsy. See a doctor if symptoms keep returning, or you lose weight, struggle to swallow or pass black stools.
pregnancy: It is commonly used for heartburn in pregnancy. The label's human data are limited, and animal studies show no harm.
breastfeeding: Limited reports found some in milk and no effects on babies.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
