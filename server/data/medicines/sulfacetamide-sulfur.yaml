name: Sulfacetamide with sulfur
ingredients: [sulfacetamide, sulfur]
route: topical
class: Antibacterial skin lotion
category: skin
otherNames: [sodium sulfacetamide and sulfur, sulphacetamide with sulphur]
brands: [Plexion, Avar, Sumadan, Sulfacet-R, Rosanil, Sumaxin, Clenia, SulfaCleanse, Rosula]
setId: 02acb079-f3b3-49f2-b1d9-4fc1553f72a9
uses: Controls acne, rosacea and seborrhoeic dermatitis.
dosage: Wash the area, then massage in a thin layer of lotion 1 to 3 times a day. Cleanser versions are rinsed off.
interactions: Benzoyl peroxide, retinoids and other drying products add to irritation. Do not use it with skin products containing silver.
warnings: It is not for people with kidney disease or an allergy to sulfa medicines or sulfur. A blistering rash, mouth sores, or fever with joint pain needs emergency care. Keep it away from the eyes and broken skin.
pregnancy: Use on the skin has not been studied in pregnancy.
breastfeeding: Swallowed sulfa medicines reach milk, so ask first if your baby is newborn or jaundiced.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
