name: Mirtazapine
ingredients: [mirtazapine]
route: oral
class: Sedating antidepressant
category: mental_health
otherNames: []
brands: [Remeron, Zispin, Remeron SolTab, Avanza, Axit, Mirtaz]
setId: e6e5cbf7-a958-4ef8-abcc-a7491edb9520
boxedWarning: Young people can have more suicidal thoughts when starting an antidepressant or changing dose. Get help the same day if this happens. It is not approved for children.
uses: Treats depression, and often helps with the poor sleep and appetite that come with it.
dosage: Start with 15 mg at bedtime. It can be raised at intervals of 1 to 2 weeks to at most 45 mg, and is reduced gradually when you finish.
doseFacts:
  - { label: Start, value: 15 mg }
  - { label: When, value: At bedtime }
  - { label: Daily limit, value: 45 mg }
interactions: Two weeks must separate it from an MAOI. Tramadol and other antidepressants can cause serotonin overload, sedatives add to sleepiness, and carbamazepine or phenytoin weakens it.
warnings: Drowsiness and weight gain are common. Rarely it lowers white blood cells, so a fever, sore throat or mouth ulcers need a prompt blood test.
pregnancy: Animal studies showed no birth defects, but the label has little human evidence. Talk to your doctor before making any change.
breastfeeding: Some may enter milk, so watch your baby for unusual sleepiness.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: Avoid alcohol, which adds markedly to the sedation.
cautionWith: [liver_disease, kidney_disease, epilepsy]
