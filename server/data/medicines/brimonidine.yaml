name: Brimonidine eye drops
ingredients: [brimonidine]
route: ophthalmic
class: Pressure-lowering eye drops
category: eyes_and_ears
otherNames: [brimonidine tartrate]
brands: [Alphagan, Alphagan P]
setId: a25f7abf-e066-4d16-a0ba-6150bdace81d
uses: Lowers eye pressure in open-angle glaucoma and ocular hypertension.
dosage: Use one drop in each affected eye three times a day, about 8 hours apart. Leave 5 minutes before any other eye medicine.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: Every, value: 8 h }
interactions: It must not be used with an MAOI. It can add to the effects of sedatives and blood pressure medicines.
warnings: It must never be used in children under 2, and swallowing it can put a child in a coma. It may make you drowsy. Report red, itchy eyes, which can be an allergy.
pregnancy: Animal tests showed no birth defects; there are no good human studies.
breastfeeding: Not advised, because it can severely sedate infants and may enter milk.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [heart_disease]
