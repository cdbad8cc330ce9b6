name: Budesonide nasal spray
ingredients: [budesonide]
route: nasal
class: Steroid nasal spray
category: allergy_and_colds
otherNames: []
brands: [Rhinocort, Rhinocort Aqua, Benacort]
setId: 04eb9e98-1323-353f-3fd7-2d317dfac526
isOverTheCounter: true
uses: Relieves the blocked, runny, itchy nose and sneezing of hay fever.
dosage: From age 12, spray 2 times into each nostril once a day, dropping to 1 spray when better. Children from 6 start with 1 spray a side. It can take two weeks to work fully.
doseFacts:
  - { label: 'Each nostril, age 12+', value: 2 sprays }
  - { label: How often, value: Once a day }
interactions: Ask a doctor first if you use another steroid, or ritonavir or cobicistat.
warnings: See a doctor for frequent nosebleeds or changes in sight. Ask before use after nose surgery, with glaucoma, or if a child needs it over two months a year.
pregnancy: A usual choice for hay fever in pregnancy; let your midwife know you use it.
breastfeeding: The amount reaching milk from a nasal spray is tiny.
pregnancyRisk: low
breastfeedingRisk: low
