name: Terbinafine cream
ingredients: [terbinafine]
route: topical
class: Antifungal cream
category: skin
otherNames: [topical terbinafine]
brands: [Lamisil AT, Lamisil Once]
setId: 6016e546-6c02-4af0-888c-c0899865c5f0
isOverTheCounter: true
uses: Cures most athlete's foot, jock itch and ringworm.
dosage: From age 12, apply it to clean, dry skin. Athlete's foot needs it twice a day, for 1 week between the toes or 2 weeks on the sole. For jock itch or ringworm, use it once a day for 1 week. Lamisil Once is different, and goes on the feet a single time.
doseFacts:
  - { label: Athlete's foot, value: Twice a day }
  - { label: 'Ringworm, jock itch', value: Once a day }
  - { label: Course, value: 1–2 weeks }
interactions: Too little is absorbed for it to share the interactions of the tablets.
warnings: It is not for nails, scalp, mouth, eyes or vaginal thrush. Stop and ask a doctor if the skin becomes very irritated.
pregnancy: Hardly any passes through the skin, so harm is unlikely; clotrimazole is better studied.
breastfeeding: It is fine on small areas away from the breasts. Wash your hands before handling the baby.
pregnancyRisk: low
breastfeedingRisk: low
