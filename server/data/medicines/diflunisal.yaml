name: Diflunisal
ingredients: [diflunisal]
route: oral
class: Anti-inflammatory pain reliever
category: pain
otherNames: []
brands: [Dolobid]
setId: 2043bab8-87c9-45ce-88c7-383f0d4c4b64
boxedWarning: It increases the chance of fatal heart attack, stroke and gut bleeding, with older people most prone to bleeds. It is ruled out around heart bypass surgery.
uses: Relieves mild to moderate pain and arthritis.
dosage: For pain, most adults take 1000 mg first and then 500 mg every 12 hours. Arthritis takes 500 to 1000 mg a day in two doses. Ongoing use should not pass 1500 mg a day.
doseFacts:
  - { label: 'Arthritis, daily', value: 500–1000 mg }
  - { label: Ongoing daily limit, value: 1500 mg }
interactions: It adds to bleeding with warfarin and other anti-inflammatories. It blunts ACE inhibitors and sartans and can harm the kidneys with them. Lithium and methotrexate may build up.
warnings: Black stools, chest pain, sudden weakness or a rash with fever needs emergency care. It is not for people who react to aspirin.
pregnancy: In the second half of pregnancy it can damage the baby's kidneys and circulation.
breastfeeding: It enters milk and is long-acting, so ibuprofen is usually preferred.
pregnancyRisk: avoid
breastfeedingRisk: caution
alcohol: Drinking makes a stomach bleed more likely.
cautionWith: [stomach_ulcer, heart_disease, heart_failure, stroke, kidney_disease, asthma, high_blood_pressure]
