name: Zoledronic acid
ingredients: [zoledronic acid]
route: injection
class: Bone-strengthening bisphosphonate
category: bones_and_joints
otherNames: [zoledronate]
brands: [Reclast, Aclasta, Zometa]
setId: bf5f96d4-f87c-4968-bed0-a4b5e77f4162
uses: Treats and prevents osteoporosis, and treats Paget's disease. Another strength protects bones in cancer.
dosage: 'A dose of 5 mg is dripped into a vein over at least 15 minutes: once a year to treat osteoporosis, or every 2 years to prevent it. Drink well beforehand. Cancer schedules differ.'
doseFacts:
  - { label: Osteoporosis, value: 5 mg }
  - { label: Given, value: Once a year }
interactions: Gentamicin and loop diuretics lower calcium further, and anti-inflammatories add to the kidney risk.
warnings: A few days of flu-like aching are common. Cramps or tingling round the mouth may be low calcium. Report jaw or thigh pain, and see a dentist first. Low calcium or poor kidney function rules it out.
pregnancy: It harmed animal young and lingers in bone, so it is not given.
breastfeeding: No data exist on human milk.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [kidney_disease, asthma]
