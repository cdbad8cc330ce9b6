name: Tocilizumab
ingredients: [tocilizumab]
route: injection
class: Biologic immune suppressant
category: immune_system
otherNames: []
brands: [Actemra, RoActemra, Tyenne, Avtozma, Tofidence]
setId: 581c288f-8015-40ef-a4c3-683c96db193d
boxedWarning: It can lead to fatal infections, including tuberculosis, for which you are tested first.
uses: Treats rheumatoid arthritis, giant cell arteritis and some childhood arthritis.
dosage: For rheumatoid arthritis, 162 mg is injected under the skin every other week, or weekly if you weigh 100 kg or more or it is not working. Otherwise, 4 to 8 mg per kg is given by drip every 4 weeks.
doseFacts:
  - { label: Under the skin, value: 162 mg }
interactions: Avoid other biologics and live vaccines. As inflammation settles, warfarin, statins and contraceptive pills can be cleared faster.
warnings: It can hide a fever, so take any sign of infection seriously. Sudden belly pain may be a hole in the bowel. Blood counts, liver tests and cholesterol are monitored.
pregnancy: The evidence is not enough to rate it, and it crosses the placenta late on.
breastfeeding: The label has no information on milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
isWeekly: true
cautionWith: [weak_immune_system, liver_disease, stomach_ulcer]
