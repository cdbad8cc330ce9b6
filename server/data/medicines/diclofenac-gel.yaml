name: Diclofenac gel
ingredients: [diclofenac]
route: topical
class: Anti-inflammatory gel
category: pain
otherNames: [topical diclofenac]
brands: [Voltaren Gel, Voltaren Arthritis Pain, Voltarol Emulgel, Pennsaid, Flector, Licart, Voltaren Emulgel]
setId: 005299ac-b6de-511f-e063-6294a90a29e0
isOverTheCounter: true
uses: Eases arthritis pain in the hands, wrists, elbows, feet, ankles and knees.
dosage: 'Rub in the 1% gel four times a day: 2 g for a hand, wrist or elbow, and 4 g for a foot, ankle or knee. Treat no more than 2 areas, for up to 21 days. Stronger gels and Pennsaid solution have different directions. So do the patches.'
doseFacts:
  - { label: 'Hand, wrist or elbow', value: 2 g }
  - { label: 'Foot, ankle or knee', value: 4 g }
  - { label: Each day, value: Four times }
interactions: Some is absorbed, so ask first if you take a blood thinner, a steroid or anti-inflammatory tablets.
warnings: Use it only on unbroken skin, without heat or a bandage. Avoid it around heart surgery or if you are allergic to aspirin or a similar painkiller, and ask first with asthma or heart or kidney disease. Chest pain, wheezing, blisters or signs of stomach bleeding need emergency care.
pregnancy: Ask before using it. Later in pregnancy it may harm the baby, so use it then only if a doctor directs.
breastfeeding: Very little is likely to reach milk, though the label says to ask before use. Keep it away from the breasts.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [stomach_ulcer, asthma, heart_disease, kidney_disease]
