name: Sucralfate
ingredients: [sucralfate]
route: oral
class: Ulcer-coating medicine
category: stomach
otherNames: []
brands: [Carafate, Antepsin, Sucrafil, Ulcyte]
setId: c87c6b50-6977-4fa7-ae98-40c0753f7aee
uses: Forms a protective coat over a duodenal ulcer while it heals, and helps stop it returning.
dosage: Adults take 1 g four times a day for 4 to 8 weeks. Afterwards, 1 g twice a day keeps the ulcer away.
doseFacts:
  - { label: Four times a day, value: 1 g }
  - { label: Course, value: 4–8 weeks }
interactions: It binds ciprofloxacin, tetracycline, levothyroxine, digoxin, phenytoin and others, so take them at least two hours before it. Keep antacids half an hour away.
warnings: Constipation is the usual side effect. Its aluminium can accumulate in kidney failure, and people with swallowing problems can choke on the tablets.
pregnancy: Very little is absorbed, and animal studies found no harm. Lacking studies in women, the label keeps it for a clear need.
breastfeeding: It acts inside the gut and is unlikely to reach the milk, but this is untested and the label advises caution.
pregnancyRisk: low
breastfeedingRisk: low
food: Take it on an empty stomach, about an hour before meals.
cautionWith: [kidney_disease]
