name: Moxifloxacin eye drops
ingredients: [moxifloxacin]
route: ophthalmic
class: Quinolone antibiotic eye drops
category: eyes_and_ears
otherNames: []
brands: [Vigamox, Moxeza, Moxivig]
setId: 12053b08-7e66-c6f3-e063-6394a90a9cd9
uses: Clears bacterial conjunctivitis.
dosage: Put one drop in the infected eye three times a day for 7 days; the Moxeza brand is used less often. After eye surgery, follow your surgeon's schedule.
doseFacts:
  - { label: Dose, value: One drop }
  - { label: Times a day, value: Three }
  - { label: Course, value: 7 days }
interactions: The drops are unlikely to affect medicines you take by mouth.
warnings: Do not wear contact lenses while the eye is infected. Avoid the drops if a quinolone antibiotic has caused an allergy, and get urgent help for a rash or swelling.
pregnancy: There are no human studies, but animals showed no harm at comparable doses.
breastfeeding: Very little is absorbed from the eye, so a baby's exposure would be tiny.
pregnancyRisk: unknown
breastfeedingRisk: low
