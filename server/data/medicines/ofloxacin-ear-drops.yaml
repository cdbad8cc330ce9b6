name: Ofloxacin ear drops
ingredients: [ofloxacin]
route: otic
class: Antibiotic ear drops
category: eyes_and_ears
otherNames: [ofloxacin otic]
brands: [Floxin Otic]
setId: 8db221b1-32f3-f6ca-e404-71f56a860d08
uses: Treats infection of the ear canal, and middle ear infection where there is a grommet or a hole in the eardrum.
dosage: For the ear canal, use ten drops once a day for seven days from age 13, or five drops for younger children from 6 months; middle ear infections need drops twice a day for longer. Warm the bottle in your hand, then lie with that ear upwards for five minutes.
doseFacts:
  - { label: Age 13 and over, value: Ten drops }
  - { label: 6 months to under 13, value: Five drops }
interactions: Interactions have not been studied, but very little passes from the ear into the body.
warnings: Keep the drops out of the eyes, and do not use them if you are allergic to ciprofloxacin or a related antibiotic. Go back to the doctor if the ear is no better in a week, and get urgent help for a rash or swollen face.
pregnancy: The drops have not been studied in pregnant women; harm in animals took far larger doses.
breastfeeding: It is not known whether any reaches milk from the ear, though the amount should be tiny. The label is stricter and advises choosing between the drops and breastfeeding, so ask your prescriber.
pregnancyRisk: unknown
breastfeedingRisk: unknown
