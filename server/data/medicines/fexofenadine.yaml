name: Fexofenadine
ingredients: [fexofenadine]
route: oral
class: Non-drowsy antihistamine
category: allergy_and_colds
otherNames: []
brands: [Allegra, Telfast, Allevia, Treathay, Mucinex Allergy, Fexotabs, Wal-Fex, Aller-Ease]
setId: 00ef8467-30a0-7579-e063-6294a90a75af
isOverTheCounter: true
uses: Calms hives and their itching. It is also sold for the sneezing and runny nose of hay fever.
dosage: For hives from age 12, take one 180 mg tablet with water once a day, and no more. Weaker hay fever tablets and children's products have their own directions. Ask a doctor first if you are 65 or older or have kidney disease.
doseFacts:
  - { label: 'Hives, 12 and over', value: 180 mg }
  - { label: How often, value: Once a day }
interactions: Antacids containing aluminium or magnesium stop it being absorbed, so take them at a different time.
warnings: 'Hives with a swollen tongue, wheezing, faintness or trouble swallowing may be anaphylaxis: call an ambulance. It is no substitute for an adrenaline pen.'
pregnancy: Experience is limited; loratadine or cetirizine is usually suggested first.
breastfeeding: Little passes into milk, though the pack advises checking with a professional.
pregnancyRisk: unknown
breastfeedingRisk: low
food: Grapefruit, orange and apple juice make it work less well.
cautionWith: [kidney_disease]
