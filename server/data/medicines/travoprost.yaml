name: Travoprost eye drops
ingredients: [travoprost]
route: ophthalmic
class: Prostaglandin eye drops
category: eyes_and_ears
otherNames: [travoprost]
brands: [Travatan Z, Travatan, Izba]
setId: 00dc284f-fd96-423b-bb8f-b90ee13439bf
uses: Reduces raised pressure in the eye, including in open-angle glaucoma.
dosage: Put one drop in each affected eye in the evening, with contact lenses out. Using it more often makes it work less well.
doseFacts:
  - { label: Each evening, value: One drop }
interactions: Leave at least 5 minutes between it and other eye drops. A second prostaglandin drop, such as latanoprost, can reduce the benefit.
warnings: It can permanently turn the iris browner, darken the eyelids and lengthen lashes. See your eye doctor promptly about pain, marked redness or worsening sight.
pregnancy: It caused miscarriage and early birth in animals, so ask your eye doctor about an alternative.
breastfeeding: It is not known whether the drops reach human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
