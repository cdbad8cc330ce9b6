name: Cyanocobalamin
ingredients: [vitamin b12]
route: injection
class: Vitamin B12
category: supplements
otherNames: [vitamin B12, B12, cobalamin]
brands: [Dodex, Cytamen, Nascobal]
setId: 4cbc05f6-4b31-4a5f-e063-6394a90a676c
uses: Treats a lack of vitamin B12 when the gut cannot absorb it, as in pernicious anaemia or after stomach surgery. A shortage from diet alone is usually treated with tablets.
dosage: For pernicious anaemia, the label gives 100 micrograms into a muscle daily for 6 or 7 days, then at widening intervals, and finally monthly for life. Many prescribers use larger doses. For tablets, follow the pack. The nasal spray has its own schedule.
interactions: Metformin and long-term acid blockers lower vitamin B12 levels. Folic acid can hide the anaemia while nerve damage continues.
warnings: Missing injections can lead to permanent nerve damage. Tell your doctor about a cobalt allergy or Leber's optic atrophy. Potassium can fall early in treating severe anaemia, so report weakness or palpitations.
pregnancy: You need more of it in pregnancy, so keep up your treatment.
breastfeeding: It passes into milk, and your baby relies on it.
pregnancyRisk: low
breastfeedingRisk: low
