name: Gatifloxacin eye drops
ingredients: [gatifloxacin]
route: ophthalmic
class: Quinolone antibiotic eye drops
category: eyes_and_ears
otherNames: []
brands: [Zymaxid, Zymar]
setId: 1160b16c-929a-4e85-9c0b-1d8c96a7678b
uses: Treats conjunctivitis caused by bacteria.
dosage: On the first day, put one drop in the affected eye every two hours while awake, up to 8 times. On days 2 to 7, use one drop two to four times a day.
doseFacts:
  - { label: First day, value: Up to 8 drops }
  - { label: Course, value: 7 days }
interactions: The label names no interactions. Leave a few minutes between different eye drops.
warnings: Do not use it if you are allergic to quinolones such as ciprofloxacin; swelling of the face or trouble breathing is an emergency. Leave contact lenses out until the infection clears.
pregnancy: The drops have not been studied in pregnant women, though little enters the blood.
breastfeeding: Nothing is known about levels in milk after use in the eye.
pregnancyRisk: unknown
breastfeedingRisk: unknown
