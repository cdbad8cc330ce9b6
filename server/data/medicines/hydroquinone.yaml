name: Hydroquinone cream
ingredients: [hydroquinone]
route: topical
class: Skin-lightening cream
category: skin
otherNames: []
brands: [Eldoquin, Lustra, Melquin, EpiQuin Micro, Eldopaque]
setId: 595dfc50-ee6f-41b5-ab5b-4c293aee342b
uses: Gradually fades melasma, age spots and other dark patches.
dosage: Rub it into the dark patches in the morning and at bedtime. Go back to your prescriber if nothing has changed after 2 months. Children under 12 use it only under a doctor's care.
doseFacts:
  - { label: Apply, value: Twice a day }
  - { label: Review after, value: 2 months }
interactions: Take care with medicines that make skin sensitive to sunlight. Peroxide products can stain the skin with it.
warnings: Wear sunscreen daily or the patches will return. Contact your prescriber if the skin blisters or turns blue-black, which can be permanent.
pregnancy: A fair amount is absorbed and its safety is not established, so treatment usually waits until after the birth.
breastfeeding: Nobody has measured whether it gets into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
