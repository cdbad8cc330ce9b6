name: Thalidomide
ingredients: [thalidomide]
route: oral
class: Immune-modifying cancer medicine
category: cancer
otherNames: []
brands: [Thalomid]
setId: 2eda833b-1357-4ed4-a093-194524fcb061
boxedWarning: A single capsule in pregnancy can cause severe birth defects or kill the baby, so pregnancy tests and two forms of contraception are compulsory. It also greatly raises the risk of clots in the legs and lungs, especially with dexamethasone.
uses: Treats newly diagnosed myeloma, with dexamethasone, and a painful skin reaction in leprosy.
dosage: For myeloma the dose is 200 mg once a day, and for the leprosy reaction 100 to 300 mg. Take it with water at bedtime, at least 1 hour after the evening meal.
doseFacts:
  - { label: 'Myeloma, at bedtime', value: 200 mg }
interactions: Opioids, antihistamines and other sedatives deepen the drowsiness, and beta blockers can slow the pulse further. Oestrogens and epoetin add to the clot risk.
warnings: Chest pain, breathlessness, a swollen limb, fever or a blistering rash is an emergency. Report tingling or numbness early, because nerve damage can be permanent. Never share it or give blood.
pregnancy: It must never be taken in pregnancy; ring your team immediately, before another dose, if you could be pregnant. Men must use condoms, as it passes into semen.
breastfeeding: Do not breastfeed while taking it.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Avoid alcohol, which adds to sedation and nerve damage.
cautionWith: [blood_clots, epilepsy]
