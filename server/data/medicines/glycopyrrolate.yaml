name: Glycopyrrolate
ingredients: [glycopyrronium]
route: oral
class: Anticholinergic
category: stomach
otherNames: [glycopyrronium bromide]
brands: [Robinul, Cuvposa, Sialanar, Glycate]
setId: 1f266d77-4f9e-44c9-a000-2f8fea3ac80b
uses: The tablets are licensed to ease ulcer symptoms alongside other treatment. It is also prescribed for drooling and heavy sweating.
dosage: For ulcers, adults start on 1 mg three times a day, and twice a day is often enough later. The daily limit is 8 mg.
doseFacts:
  - { label: Usual start, value: 1 mg }
  - { label: Daily limit, value: 8 mg }
interactions: Tricyclics and other drying medicines add to its effects. Potassium chloride tablets can ulcerate the slowed gut.
warnings: It stops you sweating, so heat can make you collapse. It is not for people with glaucoma, myasthenia, an enlarged prostate, a blocked bladder, a blocked or paralysed gut, a bleeding ulcer or active colitis. Older people are prone to confusion and falls on it.
pregnancy: Almost nothing has been published, good or bad.
breastfeeding: It may dry up the milk supply, and has not been studied in babies.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, heart_disease]
