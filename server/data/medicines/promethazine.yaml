name: Promethazine
ingredients: [promethazine]
route: oral
class: Sedating antihistamine
category: allergy_and_colds
otherNames: [promethazine hydrochloride]
brands: [Phenergan, Promethegan, Phenadoz, Avomine, Fenergan]
setId: 5a797d11-19b0-fd33-e063-6394a90a4d58
boxedWarning: It can fatally slow the breathing of children under 2 and must never be given to them. Older children should have the lowest dose that works, without other medicines that affect breathing.
uses: Relieves allergies, nausea and travel sickness, and is used as a short-term sedative.
dosage: For allergy, adults take 25 mg at bedtime. For nausea, take 12.5 to 25 mg every 4 to 6 hours as needed. For travel, take 25 mg half an hour to an hour before leaving, and again 8 to 12 hours later if necessary.
doseFacts:
  - { label: 'Allergy, at bedtime', value: 25 mg }
  - { label: 'Nausea, adults', value: 12.5–25 mg }
interactions: Opioids, sleeping tablets and other sedatives can combine with it to suppress breathing. Bladder medicines and tricyclic antidepressants add to dryness and confusion, and MAOIs to movement side effects.
warnings: It causes heavy drowsiness, so do not drive. Get emergency help for slow breathing, muscle spasms, or fever with stiffness. Ask first if you have lung disease, sleep apnoea, epilepsy, glaucoma or prostate trouble.
pregnancy: It has long been used for pregnancy sickness, though the label notes a lack of good studies and allows it only when the benefit justifies the risk. Tell your midwife if you take it in the last two weeks, when it may affect the newborn's platelets.
breastfeeding: Repeated doses may make the baby drowsy and reduce your supply.
pregnancyRisk: low
breastfeedingRisk: caution
alcohol: Alcohol makes the sedation much stronger.
cautionWith: [copd, asthma, epilepsy]
