name: Miconazole oral gel
ingredients: [miconazole]
route: oral
class: Antifungal for the mouth
category: infections
otherNames: [miconazole mouth gel, miconazole buccal tablet]
brands: [Daktarin Oral Gel, Oravig, Loramyc]
setId: null
uses: Treats thrush in the mouth and throat.
dosage: After meals, smear the amount in your directions over the sore patches and hold it in the mouth as long as you can. Carry on for about a week after they clear.
interactions: Enough is swallowed to cause serious bleeding with warfarin, so do not use the two together without your prescriber's say. It is also unsafe with simvastatin, sulfonylureas such as gliclazide, pimozide and ergot medicines.
warnings: 'The gel can choke a baby: it is not for those under four months, and should never be put at the back of the throat. Get urgent care for unusual bleeding, yellow skin or a blistering rash.'
pregnancy: Information is limited, so ask whether nystatin would suit you better.
breastfeeding: Little is expected in milk. Do not put the gel on your nipples.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [liver_disease]
