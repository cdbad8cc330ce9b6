name: Cyclosporine eye drops
ingredients: [cyclosporine]
route: ophthalmic
class: Dry eye treatment
category: eyes_and_ears
otherNames: [ciclosporin eye drops]
brands: [Restasis, Cequa, Vevye, Ikervis, Verkazia]
setId: 0a60fccf-7e1b-44fe-e063-6394a90aadd5
uses: Treats dry eye disease by calming inflammation on the eye's surface.
dosage: With Vevye, put one drop in each eye twice a day, about 12 hours apart. Other brands may differ; Ikervis is used just at bedtime.
interactions: The label lists none, and hardly any reaches the blood.
warnings: It may sting at first. Take contact lenses out beforehand, and keep the tip from touching your eye.
pregnancy: The drops have not been studied in pregnancy, but absorption is minimal.
breastfeeding: There are no measurements in milk after eye use.
pregnancyRisk: unknown
breastfeedingRisk: unknown
