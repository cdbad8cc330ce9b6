name: Secukinumab
ingredients: [secukinumab]
route: injection
class: Biologic immune suppressant
category: immune_system
otherNames: []
brands: [Cosentyx]
setId: 77c4b13e-7df3-42d4-81db-3d0cddb7f67a
uses: Treats psoriasis, psoriatic arthritis, ankylosing spondylitis and hidradenitis.
dosage: For psoriasis, adults inject 300 mg once a week for five doses, then every 4 weeks. Some need only 150 mg.
doseFacts:
  - { label: Psoriasis, value: 300 mg }
  - { label: Once settled, value: Every 4 weeks }
interactions: Avoid live vaccines. Finely dosed medicines such as warfarin may need checking when it starts or ends.
warnings: Infections, thrush included, are more common. Report lasting diarrhoea or blood in the stool, as it can stir up bowel disease. Some needle caps contain latex.
pregnancy: Data are limited, and it crosses the placenta in the later months.
breastfeeding: It is not known whether a baby absorbs any from milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [weak_immune_system]
