name: Prednisolone
ingredients: [prednisolone]
route: oral
class: Corticosteroid
category: immune_system
otherNames: [prednisolone sodium phosphate]
brands:
  - Orapred
  - Pediapred
  - Prelone
  - Millipred
  - Deltacortril
  - Wysolone
  - Omnacortil
  - Panafcortelone
  - Solone
  - Predmix
  - Redipred
  - Veripred
setId: 96de9cad-2fb7-4947-87ae-4db57563a83a
uses: Damps down inflammation in asthma attacks, severe allergies, arthritis, bowel disease and many other conditions.
dosage: Starting doses range from 5 to 60 mg a day, depending on the illness. For an asthma flare, children take 1 to 2 mg per kg a day, usually for 3 to 10 days. The liquid comes in several strengths, so check the volume on each new bottle.
doseFacts:
  - { label: 'Starting dose, daily', value: 5–60 mg }
interactions: Anti-inflammatory painkillers add to the risk of stomach bleeding, and warfarin and diabetes doses may need changing. Rifampin and phenytoin weaken it, while ketoconazole strengthens it. Avoid live vaccines on high doses.
warnings: It can hide and worsen infections, so get advice quickly for fever or contact with chickenpox or measles; a fungal infection inside the body rules it out. After more than a short course, stopping suddenly is dangerous. Report marked mood changes, great thirst, black stools or blurred sight.
pregnancy: It is used when an illness needs it. Early use may slightly raise the chance of cleft palate, and long courses can slow the baby's growth.
breastfeeding: Little reaches the milk at usual doses. The label is more cautious, warning that steroids could slow a baby's growth, so ask about long or high-dose treatment.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [diabetes, high_blood_pressure, heart_failure, stomach_ulcer, weak_immune_system]
