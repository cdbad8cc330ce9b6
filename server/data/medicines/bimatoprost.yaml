name: Bimatoprost eye drops
ingredients: [bimatoprost]
route: ophthalmic
class: Prostaglandin eye drops
category: eyes_and_ears
otherNames: []
brands: [Lumigan, Latisse]
setId: f5c1c8c6-2a7f-482b-6ecf-9cabd3a6a5c1
uses: Lowers eye pressure in glaucoma and ocular hypertension.
dosage: For eye pressure, put one drop in each affected eye in the evening. Using it more often makes it work less well. Keep other drops five minutes apart. Latisse, for lashes, is brushed along the upper lid and never dropped in the eye.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: How often, value: Each evening }
interactions: A second prostaglandin drop, such as latanoprost, can reduce the benefit.
warnings: It can permanently turn the iris browner, darken the lids and lengthen lashes. Report eye pain or blurred sight. Remove contact lenses first.
pregnancy: Reports since marketing show no rise in defects, but proper studies are lacking.
breastfeeding: It is not known whether the drops reach milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
