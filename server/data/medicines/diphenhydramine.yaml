name: Diphenhydramine
ingredients: [diphenhydramine]
route: oral
class: Drowsy antihistamine
category: allergy_and_colds
otherNames: [DPH]
brands:
  - Benadryl
  - Nytol
  - ZzzQuil
  - Unisom SleepGels
  - Banophen
  - Simply Sleep
  - Sominex
  - Diphenhist
  - Siladryl
  - Geri-Dryl
  - Dormin
  - Pharbedryl
  - Diphen
  - Vanamine
setId: 6dfbb8ba-0cdb-57a2-e053-2991aa0a54e0
isOverTheCounter: true
uses: Relieves sneezing, itching and a runny nose from allergies or a cold. It is also sold as a sleep aid. Benadryl allergy products sold in the UK contain other antihistamines, so check your pack.
dosage: For allergies from age 12, take 1 to 2 of the 25 mg capsules every 4 to 6 hours, up to 6 doses in 24 hours. Ages 6 to under 12 take 1 capsule. These are not for younger children.
doseFacts:
  - { label: '25 mg capsules, 12+', value: 1–2 capsules }
  - { label: Every, value: 4–6 h }
  - { label: Daily limit, value: 6 doses }
interactions: Use no other diphenhydramine at the same time, even a cream or a night-time painkiller. Sedatives add to its effect.
warnings: It causes marked drowsiness and can confuse older people. Never give it to make a child sleep. Ask first if you have glaucoma or trouble passing urine.
pregnancy: Occasional use is common in pregnancy and not known to be harmful. The label is more careful and sends you to a health professional first.
breastfeeding: Repeated doses can sedate the baby and may reduce your milk.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Do not drink with it, as the drowsiness multiplies.
cautionWith: [copd]
