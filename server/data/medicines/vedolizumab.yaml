name: Vedolizumab
ingredients: [vedolizumab]
route: injection
class: Biologic for bowel disease
category: immune_system
otherNames: []
brands: [Entyvio]
setId: 6e94621c-1a95-4af9-98d1-52b9e6f1949c
uses: Treats moderate to severe ulcerative colitis and Crohn's disease.
dosage: It starts with drips of 300 mg at weeks 0 and 2. From week 6 it continues as a drip every eight weeks, or as an injection under the skin every two.
doseFacts:
  - { label: Each drip, value: 300 mg }
interactions: Avoid natalizumab and TNF blockers, which add to the risk of infection.
warnings: Vaccines should be up to date first. Report fever, yellow skin, or new clumsiness or confusion. Tell the nurse about flushing or breathlessness during a drip.
pregnancy: A pregnancy registry has found no added risk.
breastfeeding: Only a small amount is found in milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [weak_immune_system, liver_disease]
