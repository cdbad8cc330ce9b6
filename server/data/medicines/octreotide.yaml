name: Octreotide
ingredients: [octreotide]
route: injection
class: Hormone blocker
category: hormones
otherNames: []
brands: [Sandostatin, Bynfezia]
setId: 20ed4e79-ad4c-426f-859d-83790c00439b
uses: Lowers growth hormone in acromegaly, and controls the flushing and diarrhoea of some hormone-making tumours.
dosage: For acromegaly it starts at 50 mcg under the skin three times a day. Carcinoid tumours take 100 to 600 mcg a day in divided doses. The monthly depot is dosed quite differently.
interactions: It lowers cyclosporine levels, changes the need for diabetes medicines, and slows the pulse further with beta blockers.
warnings: It causes gallstones, so report pain under the right ribs. Blood sugar can swing either way, and thyroid and vitamin B12 levels can fall. Tell your team about greasy stools or faintness.
pregnancy: Experience is limited. Treatment can restore fertility unexpectedly.
breastfeeding: Its effects on a breastfed baby are unknown.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [diabetes, heart_disease, thyroid_disease]
