name: Granisetron
ingredients: [granisetron]
route: oral
class: Anti-sickness medicine
category: stomach
otherNames: []
brands: [Kytril, Granisol, Graniset]
setId: 2758eb4d-2fe0-4f74-b3f5-b4903009e97c
uses: Prevents sickness from chemotherapy and radiotherapy.
dosage: On treatment days, adults take 2 mg in the hour before chemotherapy, or 1 mg then and 1 mg 12 hours later.
doseFacts:
  - { label: Daily total, value: 2 mg }
interactions: With antidepressants, tramadol, fentanyl or lithium it can cause serotonin syndrome. Medicines that affect heart rhythm add to its small effect on it.
warnings: Agitation with fever and twitching, or fainting, needs emergency care. Headache and constipation are common.
pregnancy: It is less studied than ondansetron.
breastfeeding: It has not been measured in milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease]
