name: Bromfenac eye drops
ingredients: [bromfenac]
route: ophthalmic
class: Anti-inflammatory eye drops
category: eyes_and_ears
otherNames: []
brands: [Prolensa, BromSite, Yellox, Xibrom, Bromday]
setId: 246e2110-6a2d-4e22-8e37-72d80796b9af
uses: Reduces pain and inflammation after cataract surgery.
dosage: With the 0.07% drops, use one drop daily from the day before the operation until 14 days after it. Space other drops 5 minutes away. Some brands are used more often.
doseFacts:
  - { label: Operated eye, value: One drop }
  - { label: How often, value: Once a day }
interactions: Steroid eye drops can slow healing further, and blood thinners may increase bleeding in the eye.
warnings: Call your surgeon promptly for growing pain or worse sight, as it can damage the cornea. Mention any allergy to aspirin or sulfites.
pregnancy: Little is absorbed, but anti-inflammatories are avoided late in pregnancy because of the baby's circulation.
breastfeeding: It has not been measured in milk; exposure should be minimal.
pregnancyRisk: caution
breastfeedingRisk: unknown
