name: Folic acid
ingredients: [folic acid]
route: oral
class: B vitamin
category: supplements
otherNames: [folate, vitamin B9, folacin]
brands: [Folvite, Lexpec, Preconceive, Megafol]
setId: bda4687e-929a-434d-ab59-909cf2ed73a2
isOverTheCounter: true
uses: Treats anaemia caused by a lack of folate. It is also widely taken before and in early pregnancy to help prevent spina bifida.
dosage: A shortage is treated with up to 1 mg a day, and sometimes more. Once it is corrected, the daily dose is 0.4 mg from age 4, or 0.8 mg when pregnant or breastfeeding. Your midwife or doctor may prescribe a higher dose for a higher-risk pregnancy.
doseFacts:
  - { label: To treat a shortage, value: Up to 1 mg a day }
  - { label: 'Afterwards, adults', value: 0.4 mg a day }
interactions: It can weaken the seizure control given by phenytoin. Methotrexate, pyrimethamine and some epilepsy medicines work against folate; with methotrexate, take it only on the days your prescriber names.
warnings: It can hide a lack of vitamin B12 while nerve damage carries on, so unexplained anaemia needs a blood test first. Report tingling or numbness.
pregnancy: Recommended. You need more folate in pregnancy, and too little harms the baby.
breastfeeding: It is a normal part of breast milk, and you need more of it while feeding.
pregnancyRisk: low
breastfeedingRisk: low
