name: Sodium fluoride
ingredients: [sodium fluoride]
route: oral
class: Fluoride supplement
category: supplements
otherNames: [fluoride]
brands: [Luride, Ludent, Fluoritab, En-De-Kay]
setId: 0df8f1aa-f3ef-9f59-e063-6294a90a0666
uses: Prevents tooth decay in children whose drinking water is low in fluoride.
dosage: The dentist picks the strength from the child's age and the fluoride in your water. One dose a day is chewed or sucked, ideally at bedtime after brushing. The tablets are not for children under 3.
interactions: Calcium supplements and antacids bind fluoride and stop it being absorbed.
warnings: Too much over time mottles growing teeth, so do not add other fluoride supplements. Store it out of reach, and call a poisons service at once if a child swallows a handful.
pregnancy: Animal studies show no birth defects, and everyday amounts in water and toothpaste are safe. The label does not intend these tablets for adults.
breastfeeding: The label has no data on how much a supplement adds to milk.
pregnancyRisk: low
breastfeedingRisk: unknown
food: Avoid milk and other dairy foods for an hour either side of a dose.
