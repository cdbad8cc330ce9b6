name: Cefuroxime
ingredients: [cefuroxime]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: [cefuroxime axetil]
brands: [Ceftin, Zinnat, Zinacef, Ceftum]
setId: 85cdd8d9-557e-4d15-855a-027e7809cf64
uses: Treats throat, ear, sinus, chest, skin and urine infections, and early Lyme disease.
dosage: From age 13, take 250 or 500 mg every 12 hours, generally for 7 to 10 days. Lyme disease takes 500 mg every 12 hours for 20 days. Tablets, liquid and the injection (Zinacef) are not interchangeable dose for dose.
doseFacts:
  - { label: Age 13 and over, value: 250–500 mg }
  - { label: Every, value: 12 h }
interactions: Acid-reducing medicines cut its absorption; take it 1 hour before or 2 hours after an antacid. Probenecid is not advised with it.
warnings: Do not take it if you are allergic to penicillins or cephalosporins. Get emergency help for hives with breathlessness, and advice for diarrhoea that is severe or does not settle.
pregnancy: Studies over several decades have not linked it to birth defects or miscarriage.
breastfeeding: The baby gets far less through milk than an infant's own dose.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
