name: Chlorhexidine mouthwash
ingredients: [chlorhexidine]
route: topical
class: Antiseptic mouth rinse
category: infections
otherNames: [chlorhexidine gluconate, CHG]
brands: [Peridex, Corsodyl, PerioGard, Paroex, Hexidine, Savacol]
setId: d3c2d8a7-bad5-410f-af83-e78a45e4b93f
uses: Treats red, swollen or bleeding gums between dental visits.
dosage: After brushing, swish 15 mL of the 0.12% rinse for 30 seconds and spit it out, morning and evening. Do not rinse, brush or eat straight afterwards. Skin washes with the same name are far stronger and must never go in the mouth.
doseFacts:
  - { label: Rinse with, value: 15 mL }
  - { label: For, value: 30 seconds }
  - { label: How often, value: Twice a day }
interactions: It is barely absorbed and is not known to affect other medicines.
warnings: It can stain teeth, increase tartar and alter taste. Rarely it causes a severe allergy; swelling or wheezing needs an ambulance.
pregnancy: Animal studies showed no harm, and almost none enters the body. Even so, the label reserves it for a clear need.
breastfeeding: It has not been measured in milk and the label advises care, but a rinse that is spat out is unlikely to reach it.
pregnancyRisk: low
breastfeedingRisk: low
