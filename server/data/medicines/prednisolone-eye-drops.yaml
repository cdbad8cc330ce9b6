name: Prednisolone eye drops
ingredients: [prednisolone]
route: ophthalmic
class: Steroid eye drops
category: eyes_and_ears
otherNames: [prednisolone acetate]
brands: [Pred Forte, Pred Mild, Omnipred, Econopred]
setId: dd32d625-fb2f-4c51-89fe-cdccdf0201b9
uses: Settles inflammation in the front of the eye, such as uveitis or swelling after surgery.
dosage: Shake the bottle well, then put in one or two drops two to four times a day, or more often at first if told to. Go back if there is no improvement after 2 days, and do not cut the course short.
interactions: Used with anti-inflammatory eye drops, it can slow healing. Leave a few minutes between different drops.
warnings: Never use leftover drops on a red eye, because steroids worsen herpes and fungal infections. Use for 10 days or more needs eye pressure checks, as it can cause glaucoma and cataracts. Increasing pain or fading sight needs same-day care.
pregnancy: Steroid drops caused cleft palate in mice, and women have not been studied. Very little is absorbed at normal doses.
breastfeeding: The amount that could reach milk from the eye is unlikely to matter. The label is more cautious and advises a choice between the drops and breastfeeding, so check with your eye doctor.
pregnancyRisk: unknown
breastfeedingRisk: low
