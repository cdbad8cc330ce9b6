name: Mometasone nasal spray
ingredients: [mometasone]
route: nasal
class: Steroid nasal spray
category: allergy_and_colds
otherNames: []
brands: [Nasonex, Clarinaze, Nasonex 24HR]
setId: 48f7ba0d-33e0-163b-2fa0-f85062768fd5
isOverTheCounter: true
uses: Prevents the nose symptoms of hay fever and shrinks nasal polyps.
dosage: For hay fever from age 12, use 2 sprays in each nostril once a day, ideally starting 2 to 4 weeks before the pollen season. Adults with polyps may be prescribed this twice a day.
doseFacts:
  - { label: Each nostril, value: 2 sprays }
  - { label: For hay fever, value: Once a day }
interactions: Ritonavir, ketoconazole and clarithromycin can increase the small amount of steroid that reaches the body.
warnings: It can cause nosebleeds and soreness, so aim away from the middle wall of the nose. Do not use it on unhealed wounds there, and report blurred sight.
pregnancy: So little is absorbed that the baby is not expected to be exposed.
breastfeeding: It is unlikely to reach milk in any meaningful amount.
pregnancyRisk: low
breastfeedingRisk: low
