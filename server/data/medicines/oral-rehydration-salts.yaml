name: Oral rehydration salts
ingredients: [oral rehydration salts]
route: oral
class: Fluid and salt replacement
category: stomach
otherNames: [ORS, oral rehydration solution, oral electrolyte solution]
brands: [Dioralyte, Pedialyte, Electrolade, DripDrop, Electral, Hydralyte, Gastrolyte, Vida Suero Oral]
setId: null
isOverTheCounter: true
uses: Replaces the water and salts lost through diarrhoea or vomiting, at any age.
dosage: Dissolve a sachet in exactly the amount of clean water printed on it, and add nothing else. Give frequent small sips, with more after each loose stool. Throw away what is left when the packet says.
interactions: It does not interfere with other medicines. If you take water tablets, blood pressure or diabetes medicines, ask for advice, because dehydration makes them riskier.
warnings: Get urgent care for drowsiness, sunken eyes, very little urine, blood in the stool or being unable to keep drinks down. Babies dry out fast and should be seen early. A mix that is too strong can cause salt poisoning.
pregnancy: It is safe in pregnancy. Call your midwife if you cannot keep fluids down.
breastfeeding: It is safe for you, and a baby with diarrhoea should keep breastfeeding alongside it.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
