name: Benzonatate
ingredients: [benzonatate]
route: oral
class: Cough suppressant
category: allergy_and_colds
otherNames: []
brands: [Tessalon, Tessalon Perles, Zonatuss]
setId: 324f65ae-09d1-4bd6-9d2b-593035201ecd
uses: Quietens a cough by numbing the nerves in the airways.
dosage: Over age 10, take 100 or 200 mg up to three times a day, and no more than 600 mg daily. Always swallow the capsule whole.
doseFacts:
  - { label: Over age 10, value: 100–200 mg }
  - { label: 'Each day, up to', value: Three times }
  - { label: Daily limit, value: 600 mg }
interactions: Confusion and hallucinations have occasionally occurred when it was taken with other prescription medicines. Mention any past reaction to numbing medicines such as tetracaine.
warnings: 'A few capsules can kill a young child within an hour: lock them away and call an ambulance if any are swallowed. Chewing or sucking one can cause choking and collapse.'
pregnancy: It has not been tested in pregnant animals or people.
breastfeeding: No one has studied whether it enters milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
