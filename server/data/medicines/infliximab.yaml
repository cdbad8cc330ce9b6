name: Infliximab
ingredients: [infliximab]
route: injection
class: TNF blocker
category: immune_system
otherNames: []
brands: [Remicade, Inflectra, Remsima, Renflexis, Avsola, Flixabi, Zymfentra]
setId: 37eaca10-d812-48bc-8b8e-b836bfa9968f
boxedWarning: It can lead to fatal infections, including reawakened tuberculosis. Young people have developed lymphoma and other cancers, some fatal; one rare kind has mostly struck those also on azathioprine or mercaptopurine.
uses: Treats Crohn's disease, ulcerative colitis, psoriasis and several kinds of inflammatory arthritis.
dosage: For Crohn's disease or colitis, a drip of 5 mg/kg is given at weeks 0, 2 and 6, then every 8 weeks. Injections under the skin have a different schedule.
doseFacts:
  - { label: Bowel disease, value: 5 mg/kg }
  - { label: 'Once settled, every', value: 8 weeks }
interactions: Other biological immune medicines, such as anakinra, abatacept and tocilizumab, add infection risk without benefit. Avoid live vaccines.
warnings: Fever, night sweats or a lasting cough needs prompt care. Reactions can come during the drip or days later. It can worsen heart failure and inflame the liver.
pregnancy: No rise in birth defects has been seen, and it is often continued. It crosses to the baby, whose live vaccines must be put off.
breastfeeding: Levels in milk are low, and the baby's gut breaks most of it down.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [heart_failure, weak_immune_system, cancer, liver_disease]
