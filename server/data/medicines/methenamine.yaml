name: Methenamine
ingredients: [methenamine]
route: oral
class: Urinary antiseptic
category: urinary
otherNames: [hexamine]
brands: [Hiprex, Urex]
setId: 4412d667-63f6-427e-a5c6-376a0e1e172d
uses: Keeps urine infections from returning, once the last has been cleared.
dosage: Over the age of 12, take 1 g morning and night. Children from 6 take 0.5 to 1 g each time.
doseFacts:
  - { label: Adults, value: 1 g }
  - { label: How often, value: Twice a day }
interactions: Sulfa antibiotics can form crystals with it in the urine. It needs acid urine, so cystitis sachets, bicarbonate and acetazolamide stop it working.
warnings: It does not cure an active infection. Kidney disease, severe liver disease and dehydration rule it out.
pregnancy: Its safety in early pregnancy is not established.
breastfeeding: Some enters milk, and studies are few.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease]
