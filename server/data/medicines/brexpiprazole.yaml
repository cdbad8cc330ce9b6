name: Brexpiprazole
ingredients: [brexpiprazole]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Rexulti, Rxulti]
setId: 2d301358-6291-4ec1-bd87-37b4ad9bd850
boxedWarning: Antipsychotics increase deaths among older people with dementia-related psychosis. In children and young adults, depression treatment can increase suicidal thoughts.
uses: Boosts an antidepressant, treats schizophrenia, and eases agitation in Alzheimer's disease.
dosage: For depression, adults start on 0.5 or 1 mg once a day and aim for 2 mg, with a limit of 3 mg. Schizophrenia takes 2 to 4 mg a day. Liver or kidney disease lowers these limits.
doseFacts:
  - { label: Depression target, value: 2 mg }
  - { label: How often, value: Once a day }
interactions: Clarithromycin, itraconazole, fluoxetine and paroxetine raise its level; rifampicin and St John's wort lower it.
warnings: Get emergency help for signs of a stroke, or high fever with stiffness. Mention weight gain, restlessness, uncontrolled movements or new compulsions such as gambling.
pregnancy: Babies exposed in the last three months may be shaky, stiff or slow to feed.
breastfeeding: There is no information on human milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [diabetes, epilepsy]
