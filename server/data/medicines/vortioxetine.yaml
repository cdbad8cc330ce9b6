name: Vortioxetine
ingredients: [vortioxetine]
route: oral
class: Serotonin antidepressant
category: mental_health
otherNames: [vortioxetine hydrobromide]
brands: [Trintellix, Brintellix]
setId: 1a5b68e2-14d0-419d-9ec6-1ca97145e838
boxedWarning: Young adults and children can have more suicidal thoughts when taking antidepressants, so worsening mood needs immediate attention. It is not approved for children.
uses: Treats major depression in adults.
dosage: Start with 10 mg once a day, with or without food. It is then raised to 20 mg if tolerated, or lowered to 5 mg.
doseFacts:
  - { label: 'Start, once a day', value: 10 mg }
  - { label: Daily limit, value: 20 mg }
interactions: An MAOI must not be taken in the 14 days before it or the 21 days after. Bupropion, fluoxetine and paroxetine mean halving the dose, and rifampin weakens it. Tramadol and triptans risk serotonin syndrome, and anti-inflammatories risk bleeding.
warnings: Nausea is common at first. Fever with confusion and twitching, or sudden eye pain, is an emergency. Report unusually high mood, unsteadiness or sexual problems.
pregnancy: Human data are limited, and late use may cause breathing or feeding trouble in the newborn. Review it with your prescriber.
breastfeeding: Little is known, so watch the baby for sleepiness or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: unknown
