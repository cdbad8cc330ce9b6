name: Linaclotide
ingredients: [linaclotide]
route: oral
class: Prescription constipation medicine
category: stomach
otherNames: []
brands: [Linzess, Constella]
setId: 09beda19-56d6-4a56-afdc-9a77b70b2ef3
boxedWarning: It must never be given to a child under 2, in whom it could cause fatal dehydration.
uses: Treats long-term constipation, and irritable bowel syndrome with constipation.
dosage: Adults take 290 mcg once a day for irritable bowel syndrome, or 72 or 145 mcg for chronic constipation. Children from age 2 with constipation take 72 mcg. Do not crush or chew the capsule.
doseFacts:
  - { label: Adults with IBS, value: 290 mcg }
  - { label: Adult constipation, value: 72 or 145 mcg }
  - { label: How often, value: Once a day }
interactions: It is barely absorbed, so direct interactions are unlikely. Other laxatives make diarrhoea worse.
warnings: Diarrhoea is the main side effect; if it is severe, drink plenty and speak to your prescriber before the next dose. It must not be used if the bowel may be blocked.
pregnancy: It is not expected to reach the baby, but there is little human experience.
breastfeeding: So little is absorbed that a breastfed baby is unlikely to be exposed.
pregnancyRisk: unknown
breastfeedingRisk: low
food: Take it on an empty stomach, at least half an hour before a meal.
