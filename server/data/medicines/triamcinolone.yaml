name: Triamcinolone cream
ingredients: [triamcinolone]
route: topical
class: Steroid cream
category: skin
otherNames: [triamcinolone, triamcinolone acetonide, triamcinolone ointment]
brands: [Triderm, Kenalog cream, Aristocort A, Trianex, Tricortone]
setId: 2c7fee2c-6f57-4de4-8803-98c0b31b07c3
uses: Calms the redness and itch of eczema, psoriasis and other inflamed skin.
dosage: Apply a thin film of the 0.1% or 0.5% cream two or three times a day, or the 0.025% cream up to four times. Cover it with a dressing only if your doctor says so.
interactions: Interactions are unlikely on small areas. Other steroids, in any form, add to the total that your body absorbs.
warnings: Long use thins the skin, especially on the face, groin and armpits. Large areas, dressings and tight nappies increase absorption, which matters most in children. See a doctor if the skin weeps or looks infected.
pregnancy: Short use on small areas is generally accepted. The label is more cautious, as strong steroid creams caused defects in animals, and rules out large amounts or long courses.
breastfeeding: Little is likely to reach the milk, though the label advises caution. Do not leave it on the nipples at a feed.
pregnancyRisk: low
breastfeedingRisk: low
