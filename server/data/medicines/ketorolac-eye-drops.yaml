name: Ketorolac eye drops
ingredients: [ketorolac]
route: ophthalmic
class: Anti-inflammatory eye drops
category: eyes_and_ears
otherNames: []
brands: [Acular, Acular LS, Acuvail]
setId: 79e29a86-1b44-4d95-8d84-5a2e8f23ddcf
uses: Relieves itchy eyes in hay fever, and inflammation after cataract surgery.
dosage: Use one drop in the affected eye four times a day; Acuvail is used less often. After cataract surgery it starts 24 hours later and continues for 2 weeks. Leave 5 minutes between different drops.
doseFacts:
  - { label: Dose, value: One drop }
  - { label: Times a day, value: Four }
interactions: Steroid drops used with it can slow healing further, and blood thinners make bleeding in the eye more likely.
warnings: Brief stinging is usual, but growing pain or blurred sight could mean damage to the cornea and needs same-day care. Tell your doctor if aspirin triggers your asthma.
pregnancy: The label advises avoiding it late in pregnancy, when anti-inflammatories can affect the baby's circulation.
breastfeeding: Milk has not been tested after use in the eye.
pregnancyRisk: caution
breastfeedingRisk: unknown
