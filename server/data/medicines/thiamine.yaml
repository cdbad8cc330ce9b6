name: Thiamine
ingredients: [thiamine]
route: injection
class: Vitamin B1
category: supplements
otherNames: [vitamin B1, thiamin, thiamine hydrochloride, aneurine]
brands: [Benerva, Betamin]
setId: 0f38c4ba-cebf-49f4-b0a6-8a5d3ebf618c
uses: Treats a lack of vitamin B1, including beriberi and Wernicke's encephalopathy, often from heavy drinking or prolonged vomiting. Milder shortages are treated with tablets.
dosage: For beriberi, 10 to 20 mg is injected into a muscle three times a day for up to two weeks. For Wernicke's the label starts with 100 mg into a vein, though hospitals often give more. For tablets, follow your prescription.
interactions: It has no important interactions. When stores are low, it should be given before or with a glucose drip.
warnings: Injections occasionally cause a severe allergic reaction, so you will be watched afterwards. Confusion, unsteadiness or double vision in someone at risk of deficiency is an emergency.
pregnancy: Studies have shown no harm, and it is given to women with severe pregnancy sickness.
breastfeeding: It is a normal and necessary part of breast milk, though the injection's label advises care.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Heavy drinking drains the body's thiamine.
