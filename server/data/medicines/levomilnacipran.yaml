name: Levomilnacipran
ingredients: [levomilnacipran]
route: oral
class: SNRI antidepressant
category: mental_health
otherNames: []
brands: [Fetzima]
setId: f371258d-91b3-4b6a-ac99-434a1964c3af
boxedWarning: Antidepressants can stir suicidal thoughts in young people. Seek help straight away if mood worsens. This one is not approved for children.
uses: Treats depression in adults.
dosage: Take 20 mg once a day for 2 days, then 40 mg. It can rise to 120 mg, or less with kidney disease. Swallow the capsules whole.
doseFacts:
  - { label: Usual range, value: 40–120 mg }
  - { label: Taken, value: Once a day }
interactions: It must not start within two weeks of an MAO inhibitor or during linezolid, and a week must pass before an MAO inhibitor follows it. Serotonin can build up dangerously with tramadol, triptans or St John's wort. Bleeding is likelier on aspirin, ibuprofen or a blood thinner. Ketoconazole and clarithromycin raise its level.
warnings: It can raise blood pressure and pulse, and make it hard to pass urine. Fever with agitation and twitching, or a painful eye, is an emergency. Come off it gradually.
pregnancy: Late use can add to bleeding at birth and unsettle the newborn. Review it with your prescriber.
breastfeeding: Little is known; watch the baby for fussiness or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol can release the whole capsule at once.
cautionWith: [high_blood_pressure, heart_disease, kidney_disease, epilepsy]
