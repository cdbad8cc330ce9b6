name: Cetirizine
ingredients: [cetirizine]
route: oral
class: Antihistamine
category: allergy_and_colds
otherNames: []
brands: [Zyrtec, Zirtek, Piriteze, Reactine, Aller-Tec, Cetzine, Okacet, Alerid, Wal-Zyr]
setId: 7d214cba-951d-464e-b37e-e83098944fe6
isOverTheCounter: true
uses: Relieves sneezing, a runny nose and itchy, watery eyes from hay fever and other allergies.
dosage: From age 6, take one 10 mg tablet a day at most; 5 mg may do for mild symptoms. Ask a doctor for younger children, from age 65, or with liver or kidney disease.
doseFacts:
  - { label: Age 6 and over, value: 10 mg }
  - { label: At most, value: Once a day }
interactions: Sedatives and tranquillisers make drowsiness more likely.
warnings: Some people get sleepy, so be careful driving. Avoid it if you are allergic to hydroxyzine. Rarely, stopping after long use brings on itching.
pregnancy: It is among the antihistamines commonly used in pregnancy; check with your midwife or pharmacist.
breastfeeding: The US label advises against it, though usual doses are often accepted elsewhere. Ask first, and watch for a drowsy baby.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Alcohol increases the sleepiness.
cautionWith: [kidney_disease, liver_disease]
