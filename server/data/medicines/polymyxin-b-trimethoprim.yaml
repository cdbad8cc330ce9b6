name: Polymyxin B with trimethoprim eye drops
ingredients: [polymyxin b, trimethoprim]
route: ophthalmic
class: Antibiotic eye drops
category: eyes_and_ears
otherNames: [trimethoprim and polymyxin B]
brands: [Polytrim]
setId: 71900075-5288-4f4b-afe2-098436fa2173
uses: Clears bacterial conjunctivitis and infections of the eyelid margins.
dosage: From 2 months of age, put one drop in the affected eye every three hours, up to 6 times a day, for 7 to 10 days. Keep the tip from touching the eye or your fingers.
doseFacts:
  - { label: Every three hours, value: One drop }
  - { label: Daily limit, value: 6 doses }
  - { label: Course, value: 7–10 days }
interactions: No interactions are listed for the drops. Space them a few minutes from other eye products.
warnings: Growing redness, swelling or pain may be an allergy, so call your doctor before using more. Do not wear contact lenses until the infection has gone. A newborn's sticky eye needs different treatment.
pregnancy: The drops have not been studied in pregnancy. Trimethoprim harmed animals only at large doses by mouth.
breastfeeding: It is not known if any reaches the milk, though the dose in a drop is minute.
pregnancyRisk: unknown
breastfeedingRisk: unknown
