name: Zinc sulfate
ingredients: [zinc sulfate]
route: oral
class: Mineral supplement
category: supplements
otherNames: [zinc, zinc sulphate]
brands: [Orazinc, Solvazinc, Zincate, Zinconia]
setId: null
isOverTheCounter: true
uses: Corrects a lack of zinc. Alongside rehydration salts, it shortens diarrhoea in young children where deficiency is common.
dosage: Follow the pack or your health worker's advice, since products differ in how much actual zinc they hold. Food makes it less likely to cause nausea.
interactions: It blocks absorption of tetracycline and quinolone antibiotics, penicillamine and some HIV medicines, so keep them several hours apart. Iron and calcium reduce its own absorption.
warnings: High doses for months drain copper, causing anaemia and nerve damage. For a child with diarrhoea, it never replaces fluids.
pregnancy: Normal supplement amounts are safe, and many pregnancy vitamins already contain it.
breastfeeding: Usual doses are fine while breastfeeding.
pregnancyRisk: low
breastfeedingRisk: low
