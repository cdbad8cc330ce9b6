name: Chloroquine
ingredients: [chloroquine]
route: oral
class: Antimalarial
category: infections
otherNames: [chloroquine phosphate]
brands: [Aralen, Avloclor, Nivaquine, Malarivon, Lariago]
setId: 06c69e2b-211b-4746-9f3a-f86d36520570
uses: Prevents and treats malaria in places where the parasite is not resistant to it.
dosage: For prevention, adults take 500 mg of the phosphate on the same day each week, from two weeks before travel to eight weeks after. Treatment is a separate three-day course. Children are dosed by weight.
doseFacts:
  - { label: Adult prevention, value: 500 mg }
  - { label: How often, value: Once a week }
interactions: QT-lengthening medicines such as amiodarone add to the heart risk, and mefloquine to the risk of fits. It can deepen hypos with diabetes medicines. Keep antacids four hours apart.
warnings: A few tablets can kill a child. Get urgent care for fainting, palpitations or changes in sight. Any fever during or after travel needs a malaria test. It must not be used for prevention if your retina or field of vision is already damaged.
pregnancy: Studies at malaria doses have not shown more birth defects, and malaria itself is a serious danger.
breastfeeding: It enters milk, though not enough to protect the baby. Ask your prescriber before combining the two.
pregnancyRisk: low
breastfeedingRisk: caution
isWeekly: true
cautionWith: [heart_disease, epilepsy, liver_disease]
