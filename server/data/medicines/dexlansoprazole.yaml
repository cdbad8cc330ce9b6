name: Dexlansoprazole
ingredients: [dexlansoprazole]
route: oral
class: Proton pump inhibitor
category: stomach
otherNames: []
brands: [Dexilant, Kapidex]
setId: 59e0c5d7-12e9-b5d7-e063-6394a90a7366
uses: Relieves reflux heartburn and heals acid damage to the gullet, from age 12.
dosage: To heal the gullet, take 60 mg once a day for up to 8 weeks. For heartburn alone, take 30 mg once a day for 4 weeks. Meals make no difference.
doseFacts:
  - { label: For heartburn, value: 30 mg }
  - { label: For healing, value: 60 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with rilpivirine. It reduces the absorption of atazanavir, iron and some cancer medicines, and can raise methotrexate, digoxin and tacrolimus levels.
warnings: Long use can lower magnesium and vitamin B12 and make fractures likelier. See a doctor for persistent diarrhoea, a rash, less urine, weight loss or trouble swallowing.
pregnancy: It has not been studied itself, though research on the closely related lansoprazole is reassuring.
breastfeeding: There is no information on levels in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
