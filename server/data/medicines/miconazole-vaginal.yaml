name: Miconazole vaginal treatment
ingredients: [miconazole]
route: vaginal
class: Vaginal antifungal
category: womens_health
otherNames: [miconazole pessary, miconazole vaginal cream]
brands: [Monistat, Gyno-Daktarin, Monistat 3, Monistat 7]
setId: 65c99592-7c11-41fc-8296-aad0a8f39926
isOverTheCounter: true
uses: Treats vaginal thrush and the itching around it.
dosage: With this pack, from age 12, insert one 200 mg pessary at bedtime for 3 nights. The cream can go on the outside twice a day for up to 7 days. Other packs have shorter or longer courses.
doseFacts:
  - { label: At bedtime, value: 200 mg }
  - { label: This pack's course, value: 3 nights }
interactions: It can strengthen warfarin enough to cause bleeding, so speak to a pharmacist or doctor before using both.
warnings: It can damage condoms and diaphragms. See a doctor instead if this is your first bout, it keeps returning, or you have fever, belly pain or foul-smelling discharge.
pregnancy: Vaginal treatment is the usual choice for thrush in pregnancy. Check with your midwife, as you may need a longer course.
breastfeeding: So little is absorbed that it is not expected to reach the baby.
pregnancyRisk: low
breastfeedingRisk: low
