name: Erythromycin eye ointment
ingredients: [erythromycin]
route: ophthalmic
class: Antibiotic eye ointment
category: eyes_and_ears
otherNames: []
brands: [Ilotycin, Romycin]
setId: 061ddd20-94a6-4e3c-ba84-1ebd8529eea6
uses: Clears bacterial infections on the surface of the eye, and protects newborn babies from eye infections picked up at birth.
dosage: Squeeze about 1 cm inside the lower lid of the infected eye, up to six times a day as prescribed. Newborns have it put in each eye once, and it is not rinsed out.
doseFacts:
  - { label: Length of ointment, value: About 1 cm }
  - { label: Times a day, value: Up to six }
interactions: The label lists none. If you also use eye drops, put them in before the ointment.
warnings: Sight is blurred for a few minutes after use. Keep the tip of the tube from touching anything, and see a doctor if pain, redness or swelling gets worse.
pregnancy: Hardly any is absorbed from the eye, and animal studies found no harm. Lacking human studies, the label keeps it for clear need.
breastfeeding: The tiny amount absorbed is not expected to affect a baby, though the label urges care.
pregnancyRisk: low
breastfeedingRisk: low
