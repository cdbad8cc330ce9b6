name: Thiothixene
ingredients: [thiothixene]
route: oral
class: Typical antipsychotic
category: mental_health
otherNames: [tiotixene]
brands: [Navane]
setId: 313e893c-a6d0-46ae-e063-6294a90a6025
boxedWarning: In trials, older people with dementia-related psychosis died more often on antipsychotics. Thiothixene is not approved for this group.
uses: Controls the symptoms of schizophrenia, from age twelve.
dosage: Milder illness starts with 2 mg three times a day, and more severe illness with 5 mg twice a day. Most people do best on 20 to 30 mg a day, and more than 60 mg rarely helps.
doseFacts:
  - { label: Usual daily total, value: 20–30 mg }
interactions: Carbamazepine clears it faster and can let symptoms return. Blood pressure medicines and sedatives add to dizziness and drowsiness.
warnings: Involuntary movements of the mouth or limbs may become permanent, so mention them early. Call an ambulance for high fever with stiffness and confusion. It is not used in people with blood cell disorders.
pregnancy: Its safety is not established, and late exposure can cause withdrawal or stiffness in the newborn.
breastfeeding: Its passage into milk has not been studied.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Drinking adds to drowsiness and low blood pressure.
cautionWith: [epilepsy]
