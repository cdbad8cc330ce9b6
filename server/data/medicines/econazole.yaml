name: Econazole cream
ingredients: [econazole]
route: topical
class: Antifungal cream
category: skin
otherNames: [econazole nitrate]
brands: [Spectazole, Pevaryl, Ecoza]
setId: 64d82b8b-d749-4bfe-ba3e-25836d54e115
uses: Treats athlete's foot, ringworm, groin itch and yeast infections of the skin.
dosage: Cover the rash once a day, or morning and evening for skin thrush. Continue for two weeks, or a month for athlete's foot.
interactions: It can strengthen warfarin, especially on large areas, the genitals or under dressings, so clotting tests may be needed.
warnings: Keep it out of the eyes. Go back to your prescriber if it irritates or the rash has not improved by the end of the course.
pregnancy: In the first three months it is used only if essential, as large oral doses harmed animals.
breastfeeding: It is not known whether the cream reaches milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
