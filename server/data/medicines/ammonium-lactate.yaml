name: Ammonium lactate lotion
ingredients: [lactate]
route: topical
class: Moisturiser for scaly skin
category: skin
otherNames: [ammonium lactate, lactic acid lotion]
brands: [AmLactin, Lac-Hydrin, Geri-Hydrolac]
setId: 8bb09bb3-5bbc-489d-96c1-ae97cb58381e
isOverTheCounter: true
uses: Softens very dry, scaly skin, including ichthyosis, and eases the itch.
dosage: Shake the bottle, then rub the lotion well into the dry areas twice a day.
doseFacts:
  - { label: Apply, value: Twice a day }
interactions: None are listed. Other acid or retinoid skin products may add to irritation.
warnings: It stings on cracked or freshly shaved skin and should be kept from the eyes and lips. Treated skin needs protecting from the sun.
pregnancy: Animal studies found no harm; there are none in pregnant women.
breastfeeding: Lactic acid occurs naturally in the body, but the lotion's effect on milk is unstudied. Keep it off the nipples.
pregnancyRisk: unknown
breastfeedingRisk: unknown
