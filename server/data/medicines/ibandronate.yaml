name: Ibandronate
ingredients: [ibandronate]
route: oral
class: Bone-strengthening bisphosphonate
category: bones_and_joints
otherNames: [ibandronic acid]
brands: [Boniva, Bonviva]
setId: 618e1aff-ccbb-4cee-93f1-fe04e33dacb7
uses: Treats and prevents osteoporosis after the menopause.
dosage: Take one 150 mg tablet once a month, on the same date, and never daily. Swallow it on waking with plain water, then stay upright and take nothing else for 60 minutes.
doseFacts:
  - { label: Dose, value: 150 mg }
  - { label: Taken, value: Once a month }
interactions: Calcium, iron and antacids stop it being absorbed. Aspirin and anti-inflammatories add to stomach irritation.
warnings: Pain on swallowing or new heartburn may be an ulcer in the gullet. Report jaw or thigh pain, and tell your dentist. It is unsuitable with low calcium, severe kidney disease or a narrowed gullet, or if you cannot stay upright for an hour.
pregnancy: It is not meant for women who could be pregnant, and stays in bone for years.
breastfeeding: Nothing is known about its use while feeding.
pregnancyRisk: avoid
breastfeedingRisk: unknown
food: Even coffee, juice or mineral water blocks it.
cautionWith: [kidney_disease, stomach_ulcer]
