name: Pancrelipase
ingredients: [amylase, lipase, protease]
route: oral
class: Digestive enzyme replacement
category: stomach
otherNames: [pancreatin, pancreatic enzymes, PERT]
brands: [Creon, Zenpep, Pancreaze, Viokace, Pertzye, Nutrizym, Pancrex]
setId: 073201aa-556d-4a70-918e-84e9616fd88d
uses: Digests food when the pancreas cannot make enough enzymes, as in cystic fibrosis or chronic pancreatitis.
dosage: From age 4 the usual start is 500 lipase units per kg with each meal, and about half that with a snack. Going above 2,500 units per kg a meal or 10,000 per kg a day needs specialist review. Swallow the capsules whole with a drink.
interactions: The label lists no interactions. Brands are not interchangeable without the prescriber's advice.
warnings: Very high doses over a long time can scar the bowel, so report severe or unusual belly pain. Chewing the granules makes the mouth sore. It is made from pigs, which matters if you have a pork allergy.
pregnancy: It works inside the gut and is not expected to reach the baby.
breastfeeding: Almost none is absorbed, so it should not get into milk.
pregnancyRisk: low
breastfeedingRisk: low
food: It works only when taken during a meal or snack. Opened capsules can go on a little acidic soft food, such as apple sauce.
