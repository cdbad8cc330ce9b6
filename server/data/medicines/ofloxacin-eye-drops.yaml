name: Ofloxacin eye drops
ingredients: [ofloxacin]
route: ophthalmic
class: Antibiotic eye drops
category: eyes_and_ears
otherNames: [ofloxacin ophthalmic]
brands: [Ocuflox, Exocin]
setId: ad40954d-0b1d-47c5-8bd5-8a1efd9a7153
uses: Treats bacterial conjunctivitis and ulcers on the clear front of the eye.
dosage: For conjunctivitis, put in one or two drops every two to four hours on days 1 and 2, then four times a day on days 3 to 7. An ulcer needs drops much more often, including at night, as the eye doctor directs.
interactions: Little is absorbed, so effects on tablets are unlikely. Leave a few minutes before using other eye drops.
warnings: Avoid them if a quinolone antibiotic has ever caused an allergy, and get emergency help for facial swelling or a blistering rash. Leave contact lenses out while the eye is infected. More pain or worse sight needs a same-day check.
pregnancy: There are no good studies of the drops in pregnancy.
breastfeeding: Milk has not been tested after eye use. Pressing the inner corner of the eye for a minute lessens what you absorb.
pregnancyRisk: unknown
breastfeedingRisk: unknown
