name: Clobetasol
ingredients: [clobetasol]
route: topical
class: Very strong steroid for skin
category: skin
otherNames: [clobetasol propionate]
brands: [Temovate, Dermovate, Clobex, Olux, Cormax, Etrivex, Impoyz, Tenovate, Clodan, Tovet]
setId: 4a761afb-a48a-4a5a-8700-ad93601a260f
uses: Brings severe, stubborn eczema, psoriasis and similar rashes under control.
dosage: Rub in a thin layer twice a day, for no more than 2 weeks in a row and no more than 50 g a week. Leave the skin uncovered.
doseFacts:
  - { label: How often, value: Twice a day }
  - { label: For at most, value: 2 weeks }
  - { label: Weekly limit, value: 50 g }
interactions: Other steroids, and ritonavir or itraconazole, increase its effects on the rest of the body.
warnings: Even small daily amounts can suppress the adrenal glands, and it thins skin quickly. Keep it off the face, armpits and groin unless a specialist directs. It is not advised under age 12.
pregnancy: It is absorbed and harmed unborn animals, so use is kept as small and brief as possible.
breastfeeding: Whether enough is absorbed to enter milk is unknown. Never apply it to the nipples.
pregnancyRisk: caution
breastfeedingRisk: unknown
