name: Sulfamethoxazole with trimethoprim
ingredients: [sulfamethoxazole, trimethoprim]
route: oral
class: Sulfa antibiotic
category: infections
otherNames: [co-trimoxazole, cotrimoxazole, TMP-SMX, SMX-TMP, trimethoprim-sulfamethoxazole, sulphamethoxazole]
brands: [Bactrim, Bactrim DS, Septra, Septrin, Sulfatrim, Resprim, Septran, Bactrim F]
setId: 1b5de94f-973a-4b5a-91d7-45e05be78650
uses: Treats urine, ear, chest and bowel infections, and treats and prevents Pneumocystis pneumonia.
dosage: For a urine infection, the label's adult dose is 1 double-strength tablet every 12 hours for 10 to 14 days, though shorter courses are common. Children from 2 months are dosed by weight, and younger babies must not have it. Drink plenty of water with it.
doseFacts:
  - { label: Double strength, value: 1 tablet }
  - { label: Every, value: 12 h }
interactions: It must not be taken with dofetilide, and it can make warfarin, methotrexate, phenytoin and sulfonylureas dangerous. With ACE inhibitors, angiotensin blockers or spironolactone, potassium can rise sharply.
warnings: Any rash, mouth sores, fever, bruising or new breathlessness needs urgent care before another dose, because rare reactions are fatal. It is ruled out by a sulfa allergy, serious liver or kidney disease, or anaemia from lack of folate. Mention G6PD deficiency.
pregnancy: It blocks folate and has been linked to spine, heart and palate defects, and near the birth to newborn jaundice. Ask your prescriber promptly; with HIV it may still be needed.
breastfeeding: It is usually acceptable with a healthy older baby, but not if the baby is premature, jaundiced, ill or has G6PD deficiency.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
