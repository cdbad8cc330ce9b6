name: Insulin isophane
ingredients: [insulin isophane]
route: injection
class: Intermediate-acting insulin
category: diabetes
otherNames: [NPH, NPH insulin, isophane insulin]
brands: [Humulin N, Novolin N, Humulin I, Insulatard, Insuman Basal, Protaphane]
setId: null
uses: A cloudy background insulin for type 1, type 2 and pregnancy diabetes.
dosage: Roll the pen or vial gently until evenly milky, then inject under the skin once or twice a day as prescribed. Your diabetes team decides the units.
interactions: Diabetes tablets add to its effect and steroids oppose it. Beta blockers can hide the signs of a low, and pioglitazone may cause fluid to build up.
warnings: Its action peaks several hours after the injection, so lows can come between meals or in the night. Treat them with sugar at once, and call an ambulance if the person cannot swallow. Treat any low before you inject.
pregnancy: It has a long record of use in pregnancy and does not cross the placenta.
breastfeeding: It does not harm a breastfed baby; your own dose may need lowering.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol in the evening raises the risk of a low while you sleep.
cautionWith: [kidney_disease, liver_disease]
