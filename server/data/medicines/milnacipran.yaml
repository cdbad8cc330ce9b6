name: Milnacipran
ingredients: [milnacipran]
route: oral
class: SNRI for fibromyalgia
category: pain
otherNames: []
brands: [Savella, Ixel]
setId: 16a4a314-f97e-4e91-95e9-576a3773d284
boxedWarning: It works like antidepressants, which can increase suicidal thoughts in young people. Report any darkening of mood at once. It is not approved for children.
uses: Reduces the widespread pain of fibromyalgia in adults.
dosage: It begins with a single 12.5 mg dose and builds over a week to 50 mg twice a day. Some people go up to 100 mg twice a day. Food helps with nausea, and it is tapered at the end.
doseFacts:
  - { label: Usual dose, value: 50 mg }
  - { label: How often, value: Twice a day }
  - { label: Daily limit, value: 200 mg }
interactions: MAOIs and linezolid must be avoided. Other antidepressants, tramadol, triptans and lithium risk serotonin overload, and aspirin, anti-inflammatories or warfarin risk bleeding.
warnings: It can raise blood pressure and pulse and make it harder to pass urine. Seek urgent care for a seizure, yellow skin, eye pain, or fever with agitation.
pregnancy: Late use can increase bleeding after birth and cause breathing or feeding trouble in the newborn.
breastfeeding: It enters milk; watch for a restless baby or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Heavy drinking with it can injure the liver.
cautionWith: [high_blood_pressure, heart_disease, liver_disease, kidney_disease, epilepsy]
