name: Griseofulvin
ingredients: [griseofulvin]
route: oral
class: Antifungal tablet
category: infections
otherNames: []
brands: [Grifulvin V, Gris-PEG, Fulvicin, Grisovin, Grisactin]
setId: 1c26d7a6-17d9-4a95-a4ee-cfc5fe6bb95d
uses: Clears ringworm of the scalp, skin or nails when creams are not enough.
dosage: With these microsize tablets, adults usually take 500 mg a day and children over 2 about 10 mg per kg. Scalp infection takes 4 to 6 weeks and nails take months. Ultramicrosize tablets use smaller doses.
doseFacts:
  - { label: 'Adults, microsize', value: 500 mg a day }
  - { label: Scalp course, value: 4–6 weeks }
interactions: It can make hormonal contraceptives fail, and weakens warfarin and ciclosporin.
warnings: Get urgent care for a blistering rash or yellow skin. You may burn more easily in the sun. It must not be used in liver failure or porphyria.
pregnancy: It may cause birth defects and must not be taken in pregnancy. Women should avoid conceiving for a month afterwards, and men fathering a child for six months.
breastfeeding: Its safety for a baby is not established, so another antifungal is preferred.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: It is absorbed better with a meal containing some fat.
alcohol: Alcohol can cause flushing, sickness and a fast heartbeat with it.
cautionWith: [liver_disease]
