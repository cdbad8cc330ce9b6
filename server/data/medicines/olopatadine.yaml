name: Olopatadine eye drops
ingredients: [olopatadine]
route: ophthalmic
class: Antihistamine eye drops
category: eyes_and_ears
otherNames: [olopatadine]
brands: [Pataday, Patanol, Pazeo, Opatanol]
setId: 010b0c92-21ad-4e96-ac14-14683131da17
isOverTheCounter: true
uses: Soothes itchy, red eyes caused by pollen, grass or pets.
dosage: From age 2, put 1 drop of the twice-daily strength in each affected eye, 6 to 8 hours apart and no more than twice a day. Stronger versions are used only once a day, so check the bottle.
doseFacts:
  - { label: Age 2 and over, value: 1 drop }
  - { label: At most, value: Twice a day }
interactions: Wait at least 5 minutes before putting anything else in the eye.
warnings: Take contact lenses out first. Eye pain, changed sight, or redness that lasts more than a few days needs a doctor.
pregnancy: The drops have been little studied in pregnancy, though very little reaches the blood.
breastfeeding: There are no measurements in milk; an effect on the baby is unlikely.
pregnancyRisk: unknown
breastfeedingRisk: unknown
