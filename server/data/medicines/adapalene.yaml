name: Adapalene
ingredients: [adapalene]
route: topical
class: Retinoid for acne
category: skin
otherNames: []
brands: [Differin]
setId: ca37576a-09aa-4ee8-9dc4-8ad76b999fcf
isOverTheCounter: true
uses: Unblocks pores to treat acne from age 12.
dosage: Each evening, wash gently and spread a thin film over the whole affected area, avoiding eyes and lips. Have it reviewed if nothing has changed after 12 weeks.
doseFacts:
  - { label: How often, value: Each evening }
interactions: Scrubs, astringents and products with salicylic acid or sulfur add to irritation.
warnings: Dryness and stinging are usual in the first weeks; a moisturiser helps. Use sunscreen. Swollen eyelids or lips need medical attention.
pregnancy: Little is absorbed, but it causes defects in animals when swallowed, and retinoids are avoided in pregnancy as a precaution.
breastfeeding: There are no data on milk. Use it on a small area, away from the breasts.
pregnancyRisk: avoid
breastfeedingRisk: unknown
