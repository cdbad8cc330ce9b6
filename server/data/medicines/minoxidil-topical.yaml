name: Minoxidil scalp solution
ingredients: [minoxidil]
route: topical
class: Hair regrowth treatment
category: skin
otherNames: [minoxidil foam, topical minoxidil]
brands: [Rogaine, Regaine, Mintop, Tugain]
setId: 00c83180-0e13-4a07-9ce8-a9cae19a79a3
isOverTheCounter: true
uses: Regrows hair on the crown in inherited hair loss. This label is for men; women's packs have their own directions.
dosage: With the men's liquid, put one dropperful, filled to the mark, on the thinning area twice a day; the foam is measured differently. More will not work better, and the new hair falls out again if you give up.
doseFacts:
  - { label: Men's liquid, value: One mL }
  - { label: Men apply it, value: Twice a day }
interactions: Do not put other medicines on the scalp, as they can increase how much is absorbed.
warnings: Do not use it on a sore scalp, under age 18, or for sudden or patchy hair loss. See a doctor for chest pain, a fast pulse, faintness or swollen ankles. It is flammable, and poisonous to children and pets.
pregnancy: Some is absorbed and it may harm the baby, so it should not be used in pregnancy.
breastfeeding: Best avoided, since any that is absorbed can enter milk.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [heart_disease]
