name: Risedronate
ingredients: [risedronate]
route: oral
class: Bone-strengthening bisphosphonate
category: bones_and_joints
otherNames: [risedronate sodium, risedronic acid]
brands: [Actonel, Atelvia]
setId: f715718a-407d-4e2a-9834-74a8f1361d03
uses: Treats and prevents osteoporosis, including that caused by steroids, and treats Paget's disease of bone.
dosage: For osteoporosis, the usual dose is 35 mg once a week; a 5 mg daily and a 150 mg monthly tablet also exist. Swallow it with a full glass of plain water on getting up, and stay upright for 30 minutes.
doseFacts:
  - { label: Once a week, value: 35 mg }
  - { label: Stay upright for, value: 30 minutes }
interactions: Calcium, antacids and iron stop it being absorbed, so take them at another time of day. Aspirin and anti-inflammatories add to stomach irritation.
warnings: Painful swallowing, chest pain or new heartburn needs advice before the next dose. Report thigh or jaw pain, and tell your dentist that you take it. It is unsuitable with low calcium, a narrowed gullet or severe kidney disease, or if you cannot stay upright for half an hour.
pregnancy: It stays in bone for years and harmed animal offspring. Tell your prescriber as soon as you know, as it is normally stopped.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Take it at least 30 minutes before any food or drink other than water. Atelvia is the exception, and follows breakfast.
isWeekly: true
cautionWith: [kidney_disease, stomach_ulcer]
