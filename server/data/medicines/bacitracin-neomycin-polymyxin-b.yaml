name: Bacitracin with neomycin and polymyxin B
ingredients: [bacitracin, neomycin, polymyxin b]
route: topical
class: First-aid antibiotic ointment
category: skin
otherNames: [triple antibiotic ointment]
brands: [Neosporin]
setId: f3c9b5cf-790a-46c6-94eb-4f866deac1e5
isOverTheCounter: true
uses: Helps keep small cuts, grazes and burns from getting infected.
dosage: Clean the wound and dab on a fingertip's worth one to three times a day. Ask a doctor if you need it for over 1 week.
interactions: On a small patch of skin it is not expected to affect other medicines.
warnings: Deep wounds, animal bites and serious burns need a clinician instead. Keep it out of the eyes and off large areas. Wash it off and ask for advice if a rash appears.
pregnancy: Brief use on a small wound puts very little into the body.
breastfeeding: Fine on small areas away from the nipple.
pregnancyRisk: low
breastfeedingRisk: low
