name: Lubiprostone
ingredients: [lubiprostone]
route: oral
class: Laxative
category: stomach
otherNames: []
brands: [Amitiza]
setId: f4d506e0-1322-4fc4-e053-2995a90ac880
uses: Relieves long-term constipation in adults, including that from opioids or irritable bowel.
dosage: 'Swallow it whole twice a day with food and water: 24 mcg for constipation, or 8 mcg for irritable bowel. Liver disease needs less.'
doseFacts:
  - { label: Constipation, value: 24 mcg }
  - { label: How often, value: Twice a day }
interactions: Methadone may stop it working. Blood pressure medicines make faintness likelier.
warnings: It is not for a blocked bowel or severe diarrhoea. Nausea is common; report fainting or a tight chest after a dose.
pregnancy: Little is absorbed, but data are too few to rate it.
breastfeeding: It has not been studied, so watch the baby for diarrhoea.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
