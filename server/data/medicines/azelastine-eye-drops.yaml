name: Azelastine eye drops
ingredients: [azelastine]
route: ophthalmic
class: Antihistamine eye drops
category: eyes_and_ears
otherNames: []
brands: [Optivar, Optilast]
setId: 77a33738-ffcf-221c-1562-780418882e5d
uses: Soothes eyes that itch from an allergy.
dosage: Put one drop in each itchy eye twice a day. It has not been tested under age 3.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: How often, value: Twice a day }
interactions: The label names no interactions. Leave a few minutes between different eye drops.
warnings: It may sting briefly. Wait ten minutes before putting in soft contact lenses, and leave them out while the eye is red.
pregnancy: Animals were harmed only at many thousand times the eye dose; human studies are lacking.
breastfeeding: Whether any gets from the eye into milk is not known.
pregnancyRisk: unknown
breastfeedingRisk: unknown
