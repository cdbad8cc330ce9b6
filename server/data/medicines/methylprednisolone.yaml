name: Methylprednisolone
ingredients: [methylprednisolone]
route: oral
class: Corticosteroid
category: hormones
otherNames: []
brands: [Medrol, Medrol Dosepak, Medrone, Solu-Medrol, Depo-Medrol, Depo-Medrone]
setId: c84cf5e6-746d-41fb-b3d8-2c0b8ba989af
uses: Reduces inflammation in severe allergies, asthma, arthritis and many immune conditions.
dosage: With tablets, starting doses range from 4 to 48 mg a day, according to the illness. Follow any step-down schedule exactly, and take it with food.
doseFacts:
  - { label: Starting range, value: 4–48 mg a day }
interactions: Anti-inflammatory painkillers add to the risk of ulcers. Ketoconazole, clarithromycin and ritonavir strengthen it, while rifampicin and phenytoin weaken it. It can upset warfarin and diabetes control; ask before live vaccines.
warnings: It lowers resistance to infection, so report fever or contact with chickenpox or measles; a fungal infection inside the body rules it out. It can disturb sleep, mood, sugar and blood pressure. After more than a short course, stopping suddenly is dangerous.
pregnancy: Steroids cause cleft palate in animals, and long courses may slow a baby's growth. They are still used when the illness needs them.
breastfeeding: It enters milk. Short courses are generally accepted, but ask about high or prolonged doses.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [diabetes, high_blood_pressure, stomach_ulcer, weak_immune_system, heart_failure, depression_or_anxiety]
