name: Rifapentine
ingredients: [rifapentine]
route: oral
class: Rifamycin antibiotic
category: infections
otherNames: []
brands: [Priftin]
setId: 3a64fb70-b85e-43d9-8bcd-7e893f568ae1
uses: Treats tuberculosis of the lungs, and stops dormant TB from becoming active, together with other medicines.
dosage: For dormant TB it is taken once a week for 12 weeks with isoniazid, at 300 to 900 mg according to weight. For active TB, the label gives 600 mg twice a week for 2 months and then once a week for 4 months. Some clinics use newer daily courses, so follow your own plan.
doseFacts:
  - { label: 'Dormant TB, weekly', value: 300–900 mg }
  - { label: Course, value: 12 weeks }
interactions: It speeds the removal of many medicines, among them HIV treatments, warfarin and transplant medicines. Hormonal contraception may fail, so add condoms.
warnings: Get urgent care for faintness, wheezing, a flu-like reaction or a blistering rash after a dose. Nausea with jaundice may be liver injury. Body fluids turn red-orange and can stain lenses and dentures.
pregnancy: Animal studies suggest it may harm the baby, and late use can cause bleeding after birth. Tell your TB team promptly.
breastfeeding: It may colour milk orange, and its effect on the baby has not been studied.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Take each dose with a meal so that it is absorbed.
isWeekly: true
cautionWith: [liver_disease]
