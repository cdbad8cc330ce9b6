name: Fluorouracil cream
ingredients: [fluorouracil]
route: topical
class: Cream for sun-damaged skin
category: skin
otherNames: [5-FU cream]
brands: [Efudex, Efudix, Carac, Tolak, Fluoroplex]
setId: 06475bd8-66d9-4f88-90e4-b367480dab39
uses: Destroys rough, precancerous sun spots (actinic keratoses) and some shallow basal cell skin cancers.
dosage: Cover the patches twice a day, using a glove, usually for 2 to 4 weeks for sun spots. Basal cell cancers need the 5% cream for at least 3 to 6 weeks. Some brands are used once a day, so check yours.
doseFacts:
  - { label: Apply, value: Twice a day }
  - { label: Sun spots, value: 2–4 weeks }
interactions: Little is absorbed and interactions have not been studied. Ask before putting other products on the same skin.
warnings: The skin turns red, sore and crusted before it heals; keep it out of the sun and away from eyes and lips. Fever, vomiting or bloody diarrhoea needs urgent care, and it must not be used with DPD deficiency. A lick of it can kill a pet.
pregnancy: It must not be used in pregnancy, as miscarriages and birth defects have been reported.
breastfeeding: Some is absorbed through the skin, so treatment and breastfeeding should not overlap.
pregnancyRisk: avoid
breastfeedingRisk: avoid
