name: Clemastine
ingredients: [clemastine]
route: oral
class: Drowsy antihistamine
category: allergy_and_colds
otherNames: []
brands: [Tavist, Tavegil]
setId: 5c99e7af-86a5-4c17-82d5-2d4119e4fe72
uses: Relieves hay fever and hives, from the age of six.
dosage: For hay fever, adults start on 1 mg twice a day, with a limit of 6 mg a day. Children of 6 to 12 start on 0.5 mg twice a day, with a limit of 3 mg.
doseFacts:
  - { label: Adult start, value: 1 mg }
  - { label: How often, value: Twice a day }
interactions: Sedatives add to the drowsiness, and MAO inhibitors prolong its drying effects.
warnings: It impairs driving, and makes older people dizzy. Ask first with glaucoma or an enlarged prostate. It is never for babies.
pregnancy: Loratadine and cetirizine are better studied.
breastfeeding: The label rules it out, because babies are sensitive to it.
pregnancyRisk: unknown
breastfeedingRisk: avoid
alcohol: Alcohol increases the sedation.
cautionWith: [asthma, stomach_ulcer]
