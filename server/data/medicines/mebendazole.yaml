name: Mebendazole
ingredients: [mebendazole]
route: oral
class: Worm treatment
category: infections
otherNames: []
brands: [Vermox, Ovex, Emverm]
setId: null
uses: Clears threadworm (pinworm), roundworm, whipworm and hookworm from the gut.
dosage: Threadworm takes a single dose for everyone in the household, often repeated after two weeks; other worms need a short course. Follow the pack or prescription, and ask a doctor about children under two.
interactions: Avoid taking it with metronidazole, as the pair has been linked to severe skin reactions. Cimetidine can raise its level.
warnings: Mild belly pain or wind is common. Get emergency care for a blistering rash, facial swelling or a seizure. It does not kill eggs, so wash hands, bedding and towels carefully.
pregnancy: It is usually avoided in the first three months. Later it may be given on a midwife's or doctor's advice.
breastfeeding: Very little is absorbed, and only traces reach milk.
pregnancyRisk: caution
breastfeedingRisk: low
