name: Miconazole for the skin
ingredients: [miconazole]
route: topical
class: Antifungal powder or cream
category: skin
otherNames: [miconazole cream, miconazole powder]
brands: [Daktarin, Micatin, Zeasorb AF, Desenex, Lotrimin AF Powder, Micro-Guard, Fungoid Tincture, Baza Antifungal]
setId: 021b4a31-d7f6-4921-b4b1-cbe832eecd93
isOverTheCounter: true
uses: Clears athlete's foot, jock itch and ringworm, but not infections of the scalp or nails.
dosage: Wash and dry the skin, then apply a thin layer morning and night. Keep going for 4 weeks for athlete's foot or ringworm, and 2 weeks for jock itch. Ask a doctor about children under 2.
doseFacts:
  - { label: Apply, value: Twice a day }
  - { label: Foot or ringworm, value: 4 weeks }
  - { label: Jock itch, value: 2 weeks }
interactions: Even on the skin it has occasionally strengthened warfarin, so ask a pharmacist first if you take that.
warnings: Keep it out of the eyes. See a doctor if the skin becomes more irritated or has not improved by the end of the course.
pregnancy: Little is absorbed from the skin, and it is commonly used in pregnancy.
breastfeeding: It is unlikely to affect a baby; clean it off the breast before feeding.
pregnancyRisk: low
breastfeedingRisk: low
