name: Nystatin cream
ingredients: [nystatin]
route: topical
class: Antifungal for the skin
category: skin
otherNames: [nystatin ointment, nystatin powder]
brands: [Nystop, Nyamyc, Mycostatin cream, Klayesta]
setId: 98bd8ccb-0c68-47b9-bcb4-c5d8217868d9
uses: Treats yeast (Candida) rashes, such as those in skin folds or under a nappy.
dosage: Spread a generous layer on the rash twice a day until it has healed. It can be used from birth.
interactions: It works on the surface of the skin and has no known effect on other medicines.
warnings: This cream is not for the eyes, mouth or vagina. Ask for advice if it burns or the rash spreads.
pregnancy: It is not absorbed through unbroken skin and is routinely used. The label is more cautious, as there are no studies, and asks for the benefit to be weighed first.
breastfeeding: It is unlikely to get into milk, though the label urges care because this is untested. Wipe any off the nipple before a feed.
pregnancyRisk: low
breastfeedingRisk: low
