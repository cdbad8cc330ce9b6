name: Quinine
ingredients: [quinine]
route: oral
class: Antimalarial
category: infections
otherNames: [quinine sulfate, quinine sulphate, quinine bisulfate]
brands: [Qualaquin]
setId: null
uses: Treats falciparum malaria. In the UK it is sometimes prescribed for night cramps, a use that US regulators warn against.
dosage: The doses for malaria and for cramps are very different, so follow your prescription exactly and take it with food. Never take extra, as an overdose can blind or kill.
interactions: Medicines that prolong the QT interval, including amiodarone, erythromycin and mefloquine, can cause a dangerous rhythm with it. It raises digoxin levels and strengthens warfarin, and rifampin makes it fail.
warnings: It can suddenly destroy platelets and red cells, causing fatal bleeding or lasting kidney failure, which is why US regulators say that it is not worth the risk for leg cramps. It can also set off a deadly heart rhythm or very low blood sugar. Unusual bruising, bleeding, dark urine, fainting or a change in sight needs emergency care. Ringing ears may mean the level is high. It is unsuitable with long QT syndrome, myasthenia gravis or optic neuritis.
pregnancy: It is used for malaria, which is far more dangerous than the medicine, but it can cause low blood sugar. It should not be taken for cramps.
breastfeeding: Little passes into milk. Ask first if the baby may have G6PD deficiency.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [heart_disease, liver_disease, kidney_disease]
