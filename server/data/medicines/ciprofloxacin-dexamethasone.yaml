name: Ciprofloxacin with dexamethasone ear drops
ingredients: [ciprofloxacin, dexamethasone]
route: otic
class: Antibiotic and steroid ear drops
category: eyes_and_ears
otherNames: []
brands: [Ciprodex, Cilodex]
setId: null
uses: Treats bacterial infection of the ear canal, and middle ear infection in children with grommets.
dosage: Use the drops as prescribed, for the whole course. Warm the bottle in your hand, shake it, and lie with that ear upward for a minute afterwards.
interactions: Very little leaves the ear, so other medicines are unlikely to be affected.
warnings: It is for the ears only and does not treat viral or fungal infections. Get help for a rash or swelling, and go back if discharge continues after a week.
pregnancy: It has not been studied, though the amount absorbed is tiny.
breastfeeding: There are no measurements in milk after use in the ear.
pregnancyRisk: unknown
breastfeedingRisk: unknown
