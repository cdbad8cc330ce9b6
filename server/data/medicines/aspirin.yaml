name: Aspirin
ingredients: [aspirin]
route: oral
class: Antiplatelet and pain reliever
category: pain
otherNames: [acetylsalicylic acid, ASA, baby aspirin, low-dose aspirin]
brands:
  - Bayer Aspirin
  - Ecotrin
  - Disprin
  - Bufferin
  - Nu-Seals
  - Vazalore
  - Caprin
  - St. Joseph Aspirin
  - Ecosprin
  - Astrix
  - Cardiprin
  - Aspro
  - Cartia Aspirin
  - Aspirina Protect
  - Loprin
  - Durlaza
  - Aspir-Low
  - Halfprin
  - Miniprin
setId: 003986de-ee58-4ecf-a850-73505967a976
isOverTheCounter: true
uses: Eases minor aches and pains. Doctors also advise a small daily dose for some people, to prevent a heart attack, a stroke or pre-eclampsia.
dosage: To protect the heart or a pregnancy, take only the small daily dose your doctor gave you; US low-dose tablets hold 81 mg. Doses for pain are much larger and depend on the tablet's strength, so follow your own pack. Swallow with a full glass of water.
interactions: Bleeding is more likely with blood thinners, steroids, or anti-inflammatories such as ibuprofen and naproxen. Ask first if you take water tablets or medicine for gout, diabetes or arthritis.
warnings: "Do not take it if you are allergic to it or to another painkiller. Black stools, vomiting blood or feeling faint can mean stomach bleeding and need emergency care, as do wheezing and a swollen face. Do not give it to children or teenagers unless prescribed: with flu or chickenpox it can cause Reye's syndrome."
pregnancy: A low dose prescribed to prevent pre-eclampsia should be continued as advised. Painkilling doses can harm the baby and complicate the birth, above all in the last three months.
breastfeeding: Painkilling doses are best avoided because it enters milk. Ask your doctor about carrying on a low daily dose.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: The risk of stomach bleeding climbs with three or more drinks a day.
cautionWith: [stomach_ulcer, asthma, kidney_disease, liver_disease]
