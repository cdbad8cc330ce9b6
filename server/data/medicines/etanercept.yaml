name: Etanercept
ingredients: [etanercept]
route: injection
class: TNF blocker
category: immune_system
otherNames: []
brands: [Enbrel, Benepali, Erelzi]
setId: a002b40c-097d-47a5-957f-7a7b1807af7f
boxedWarning: Infections such as tuberculosis and sepsis can be fatal, so you are tested for tuberculosis first. Lymphoma and other cancers have occurred in children and teenagers.
uses: Treats rheumatoid, psoriatic and childhood arthritis, ankylosing spondylitis and plaque psoriasis.
dosage: Adults inject 50 mg under the skin once a week. For psoriasis it is given twice a week for the first 3 months. Children's doses go by weight.
doseFacts:
  - { label: Adults, value: 50 mg }
  - { label: Injected, value: Once a week }
interactions: Live vaccines must wait. Anakinra, abatacept and cyclophosphamide are not advised with it.
warnings: Ring your team before injecting if you have a fever or infection. It can reawaken hepatitis B and worsen heart failure or multiple sclerosis. Report numbness, bruising or breathlessness.
pregnancy: Studies have shown no pattern of birth defects, but they are small. Use late in pregnancy may delay the baby's live vaccines.
breastfeeding: Only traces reach milk, and a baby absorbs very little of them.
pregnancyRisk: unknown
breastfeedingRisk: low
isWeekly: true
cautionWith: [heart_failure, weak_immune_system, cancer]
