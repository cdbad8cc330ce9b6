name: Lacosamide
ingredients: [lacosamide]
route: oral
class: Epilepsy medicine
category: nerves
otherNames: []
brands: [Vimpat, Motpoly XR, Lacosam]
setId: 9e79b42c-38a3-4b2c-a196-a5a1948250e2
uses: Controls focal seizures and, with other medicines, generalised tonic-clonic seizures.
dosage: Adults taking it alone start at 100 mg twice a day, and those adding it to other treatment at 50 mg twice a day. Increases come no faster than weekly. Children's doses depend on weight.
interactions: Beta blockers, calcium blockers, rhythm medicines and some other seizure medicines add to its slowing of the heart's signals.
warnings: Fainting, a slow or uneven pulse, or a rash with fever needs urgent care, as do suicidal thoughts. Dizziness is common. Missed doses can bring seizures back.
pregnancy: Data are still limited. Keep taking it while you get your specialist's advice.
breastfeeding: It reaches milk, and some babies have been unusually sleepy.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [heart_disease, liver_disease, kidney_disease, depression_or_anxiety]
