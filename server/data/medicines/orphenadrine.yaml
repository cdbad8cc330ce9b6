name: Orphenadrine
ingredients: [orphenadrine]
route: oral
class: Muscle relaxant
category: pain
otherNames: []
brands: [Norflex]
setId: 7905e80f-b60b-48e8-8e63-a3e50211bfe4
uses: Relieves the discomfort of acute muscle strains, along with rest.
dosage: Adults take one extended-release tablet twice a day, morning and evening.
interactions: Sedatives add to drowsiness, and antihistamines or tricyclics to dry mouth and confusion.
warnings: It is not for people with glaucoma, myasthenia, an enlarged prostate or a blockage in the gut. It can cause fainting and a fast pulse, and an overdose is very dangerous.
pregnancy: It has not been studied, even in animals.
breastfeeding: No information is available on milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol worsens the light-headedness.
cautionWith: [heart_disease, stomach_ulcer]
