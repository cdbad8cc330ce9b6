name: Ampicillin
ingredients: [ampicillin]
route: oral
class: Penicillin antibiotic
category: infections
otherNames: []
brands: [Principen, Penbritin, Omnipen, Pentrexyl, Binotal]
setId: 0a66c5c3-63bf-46e3-835e-26b555ab6954
uses: Treats certain bacterial infections of the airways, gut and urinary tract.
dosage: Above 20 kg of body weight, the dose is 250 mg four times a day for airway infections, or 500 mg four times a day for gut and urine infections. Smaller children are dosed by weight.
doseFacts:
  - { label: Adult dose, value: 250–500 mg }
  - { label: Each day, value: Four times }
interactions: Allopurinol makes a rash much more likely. Probenecid raises its level, and tetracyclines may work against it.
warnings: A penicillin allergy rules it out. Call an ambulance for wheezing or a swollen throat, and a doctor for a rash, yellow skin or persistent diarrhoea.
pregnancy: Penicillins have a long record of use in pregnancy, and animal tests showed no harm. The label is more reserved, allowing it only for a clear need.
breastfeeding: A little enters milk and can occasionally upset a baby's stomach or skin, which is why the label calls for care.
pregnancyRisk: low
breastfeedingRisk: low
food: Take it half an hour before a meal or two hours after.
