name: Clotrimazole cream
ingredients: [clotrimazole]
route: topical
class: Antifungal cream
category: skin
otherNames: []
brands: [Canesten, Lotrimin AF, Lotrimin, Candid, Mycelex Cream, Alevazol]
setId: 0052992a-819c-4c55-bd88-201a09a3573a
isOverTheCounter: true
uses: Clears athlete's foot, groin itch and ringworm.
dosage: Spread a thin layer on clean, dry skin morning and night. Keep going for 4 weeks for feet or ringworm and 2 weeks for the groin. Vaginal thrush products have separate directions.
doseFacts:
  - { label: How often, value: Twice a day }
  - { label: For, value: 2–4 weeks }
interactions: On the skin it is not expected to affect other medicines.
warnings: It does not work on the scalp or nails, and must stay out of the eyes. See a doctor if the rash outlasts the course or becomes irritated.
pregnancy: Hardly any is absorbed, and it is a standard choice in pregnancy.
breastfeeding: Suitable while breastfeeding; wipe any off the nipple before a feed.
pregnancyRisk: low
breastfeedingRisk: low
