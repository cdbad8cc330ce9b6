name: Azelastine nasal spray
ingredients: [azelastine]
route: nasal
class: Antihistamine nasal spray
category: allergy_and_colds
otherNames: []
brands: [Astelin, Astepro, Rhinolast]
setId: cb0aca6d-ff9c-4239-8681-d212a6764ba9
uses: Relieves a runny, itchy or blocked nose from hay fever or non-allergic rhinitis.
dosage: For hay fever from age 12, use 1 or 2 sprays in each nostril twice a day. Children aged 5 to 11 use 1 spray a side twice a day. Prime the pump again after 3 days unused.
doseFacts:
  - { label: 'Each nostril, age 12+', value: 1–2 sprays }
  - { label: How often, value: Twice a day }
interactions: Sleeping tablets and other sedatives add to any drowsiness.
warnings: It makes some people sleepy, so take care with driving. A bitter taste is common. Keep the spray away from your eyes.
pregnancy: The limited reports so far show no harm.
breastfeeding: It has not been measured in milk. Its bitterness might put a baby off feeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol can make you less alert still.
