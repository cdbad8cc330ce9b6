name: Permethrin
ingredients: [permethrin]
route: topical
class: Scabies and lice treatment
category: skin
otherNames: [permethrin cream]
brands: [Nix, Elimite, Lyclear, Acticin, Permite, Scabper]
setId: null
isOverTheCounter: true
uses: Kills scabies mites and head lice. The scabies cream is stronger than the lice rinse, and one cannot stand in for the other.
dosage: For scabies, cover the whole body as the leaflet shows and wash it off the next morning, treating the household on the same day. For lice, work the rinse through damp hair and wash it out after the time on the pack. A repeat is often needed about a week later.
interactions: It is not known to affect other medicines. Hair conditioner makes the lice rinse less effective.
warnings: Brief stinging is common, and itching can go on for weeks after the mites are dead. Keep it out of the eyes, and ask a doctor before treating a young baby. It is poisonous to cats.
pregnancy: Very little is absorbed, and it is a usual first choice in pregnancy.
breastfeeding: It can be used. Wash it off the nipples before a feed and put it back on afterwards.
pregnancyRisk: low
breastfeedingRisk: low
