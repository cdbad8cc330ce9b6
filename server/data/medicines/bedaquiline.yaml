name: Bedaquiline
ingredients: [bedaquiline]
route: oral
class: Tuberculosis antibiotic
category: infections
otherNames: [BDQ]
brands: [Sirturo]
setId: 1534c9ae-4948-4cf4-9f66-222a99db6d0e
boxedWarning: It can lengthen the heart's QT interval and cause a dangerous rhythm, so heart tracings are needed throughout.
uses: Treats drug-resistant tuberculosis of the lungs, with other TB medicines.
dosage: Adults take 400 mg once a day for 2 weeks. They then take 200 mg three times a week, at least 48 hours apart, for 22 weeks. Children are dosed by weight.
interactions: Rifampicin, efavirenz, carbamazepine and St John's wort weaken it. Clofazimine, moxifloxacin and other QT-lengthening medicines add to the heart risk.
warnings: Fainting or palpitations need emergency care, and yellow skin or dark urine a prompt liver test. More deaths occurred among people taking it in trials. Missed doses let the TB become resistant.
pregnancy: Published experience is too slight to show the risk, while untreated TB is dangerous for you both.
breastfeeding: It builds up in milk, so ask your TB team how to feed the baby.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Take every dose with food.
alcohol: Avoid alcohol, to spare your liver.
cautionWith: [heart_disease, heart_failure, liver_disease]
