name: Safinamide
ingredients: [safinamide]
route: oral
class: MAO-B inhibitor for Parkinson's
category: nerves
otherNames: []
brands: [Xadago]
setId: c4d65f28-983f-42b4-bb23-023ae0fe81b2
uses: Added to levodopa to shorten the spells when Parkinson's symptoms return.
dosage: Begin with 50 mg once a day, which may become 100 mg after two weeks. Moderate liver disease keeps it at 50 mg, and severe liver disease rules it out. It is stepped down rather than ended suddenly.
doseFacts:
  - { label: Starting dose, value: 50 mg }
  - { label: Daily limit, value: 100 mg }
interactions: It must not be combined with other MAO inhibitors, linezolid, opioids, dextromethorphan, cyclobenzaprine, stimulants, St John's wort or many antidepressants. Decongestants can raise blood pressure with it.
warnings: You may fall asleep without warning. Report hallucinations or urges to gamble or spend. Agitation with fever, or a pounding headache, is an emergency.
pregnancy: It caused malformations in animals, and has not been studied in women.
breastfeeding: No one has measured it in human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
food: Very large amounts of tyramine, as in some aged cheeses, can send blood pressure up.
cautionWith: [liver_disease, high_blood_pressure]
