name: Latanoprost eye drops
ingredients: [latanoprost]
route: ophthalmic
class: Prostaglandin glaucoma drops
category: eyes_and_ears
otherNames: []
brands: [Xalatan, Monopost, Xelpros, Iyuzeh]
setId: bfd773ed-c461-4732-b1ba-0c240f3fdae0
uses: Lowers pressure inside the eye to protect sight in glaucoma and ocular hypertension.
dosage: Put one drop in each affected eye in the evening; using it more often makes it work less well. Take contact lenses out first and wait 15 minutes before replacing them.
doseFacts:
  - { label: Dose, value: One drop }
  - { label: When, value: Each evening }
interactions: A second prostaglandin drop, such as bimatoprost, can push eye pressure up. Leave five minutes between different drops.
warnings: It can permanently turn the iris browner, darken the eyelids and lengthen the lashes. See your eye doctor promptly about pain or worsening sight.
pregnancy: Large doses caused pregnancy loss in rabbits, and human studies are lacking. Ask your eye specialist.
breastfeeding: It is not known to what extent it enters milk. Pressing the inner corner of the eye after a drop limits absorption.
pregnancyRisk: unknown
breastfeedingRisk: unknown
