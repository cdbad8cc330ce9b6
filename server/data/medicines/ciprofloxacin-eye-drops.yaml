name: Ciprofloxacin eye drops
ingredients: [ciprofloxacin]
route: ophthalmic
class: Antibiotic eye drops
category: eyes_and_ears
otherNames: []
brands: [Ciloxan]
setId: 05b2836d-cd3d-4d7f-970c-66ec2d788667
uses: Treats bacterial conjunctivitis and ulcers of the cornea.
dosage: For conjunctivitis, use one or two drops every two hours while awake for two days, then every four hours for five more. An ulcer needs far more frequent drops, on your eye doctor's schedule.
interactions: The drops have not been studied with other medicines, but far less is absorbed than from tablets.
warnings: Take contact lenses out. Do not use it if you are allergic to quinolone antibiotics. Get help quickly for a rash, swelling or worsening sight.
pregnancy: Animal studies showed no birth defects; the drops have not been tested in pregnancy.
breastfeeding: It is not known whether eye use puts any into milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
