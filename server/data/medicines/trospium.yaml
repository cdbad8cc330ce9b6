name: Trospium
ingredients: [trospium]
route: oral
class: Overactive bladder medicine
category: urinary
otherNames: []
brands: [Sanctura, Regurin, Flotros]
setId: 570c3ae7-8011-4944-8935-57d0a66102aa
uses: Reduces urgency, leaks and frequent trips to the toilet.
dosage: Take 20 mg twice a day. With severe kidney disease, and sometimes from age 75, it is taken only once a day.
doseFacts:
  - { label: Ordinary tablets, value: 20 mg }
  - { label: Taken, value: Twice a day }
interactions: Other drying medicines worsen dry mouth and constipation. It competes with procainamide, morphine and tenofovir for removal by the kidneys.
warnings: A swollen tongue or throat, or being unable to pass urine, is an emergency. It is unsuitable with uncontrolled narrow-angle glaucoma or a bladder or stomach that empties poorly.
pregnancy: No adequate human studies have been done.
breastfeeding: Little entered the milk of rats; human milk is untested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Take it an hour or more before a meal, as food blocks it.
cautionWith: [kidney_disease]
