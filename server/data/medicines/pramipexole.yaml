name: Pramipexole
ingredients: [pramipexole]
route: oral
class: Dopamine agonist
category: nerves
otherNames: [pramipexole dihydrochloride]
brands: [Mirapex, Mirapexin, Mirapex ER, Sifrol, Pramipex]
setId: 60167d7c-469f-455a-a113-561841af5e59
uses: Eases the stiffness, slowness and tremor of Parkinson's disease, and calms restless legs.
dosage: For Parkinson's, ordinary tablets start at 0.125 mg three times a day, rising weekly to between 1.5 and 4.5 mg a day. For restless legs, take 0.125 mg once, 2 to 3 hours before bed, going up to 0.5 mg if needed. These are US strengths; UK packs state the same tablets with smaller numbers.
doseFacts:
  - { label: Starting dose, value: 0.125 mg }
interactions: Antipsychotics, prochlorperazine and metoclopramide block its action. Sedatives make sudden sleep more likely.
warnings: People have fallen asleep at the wheel without warning. Tell your doctor about new urges to gamble, shop, eat or have sex, and about hallucinations or faintness. It must be reduced slowly, and weak kidneys need a lower dose.
pregnancy: There is too little human experience to judge its safety.
breastfeeding: It suppresses the hormone that makes milk, so your supply is likely to fall.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Alcohol increases the sleepiness.
cautionWith: [kidney_disease]
