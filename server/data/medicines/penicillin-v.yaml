name: Penicillin V
ingredients: [penicillin v]
route: oral
class: Penicillin antibiotic
category: infections
otherNames: [phenoxymethylpenicillin, penicillin VK, penicillin V potassium, pen V, penicillin]
brands: [Veetids, Pen-Vee K, V-Cillin K, Cilicaine VK]
setId: dd8a48b2-9ff1-49de-a53e-db4964c2384c
uses: Treats strep throat, scarlet fever and milder ear, chest, gum and skin infections, and stops rheumatic fever returning.
dosage: From age 12, a strep infection is treated with 125 to 250 mg every 6 to 8 hours for 10 days. Skin and gum infections need 250 to 500 mg at the same intervals. Finish the whole course.
doseFacts:
  - { label: Age 12 and over, value: 125–500 mg }
  - { label: Every, value: 6–8 h }
interactions: It can slow the removal of methotrexate, and probenecid raises its own level. People on warfarin may need an extra INR test.
warnings: Do not take it if any penicillin has caused an allergy. Hives, a swollen face or trouble breathing is an emergency. Watery or bloody diarrhoea, during the course or weeks after, needs a doctor.
pregnancy: It is one of the usual antibiotics in pregnancy, with a long safe record.
breastfeeding: Only traces reach the milk, so you can feed as normal.
pregnancyRisk: low
breastfeedingRisk: low
food: It is absorbed best on an empty stomach.
