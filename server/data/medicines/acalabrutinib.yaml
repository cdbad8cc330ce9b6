name: Acalabrutinib
ingredients: [acalabrutinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Calquence]
setId: b1409184-3267-4d8c-8f17-4e01f69828b1
uses: Treats chronic lymphocytic leukaemia and mantle cell lymphoma.
dosage: Swallow 100 mg whole about every 12 hours. Skip a dose that is more than 3 hours late.
doseFacts:
  - { label: Adults, value: 100 mg }
  - { label: How often, value: Every 12 hours }
interactions: Clarithromycin, azole antifungals and diltiazem raise its level, and rifampin lowers it. Blood thinners and aspirin add to bleeding.
warnings: Fever, unusual bleeding, palpitations or yellow skin needs urgent care. Tell surgeons and dentists beforehand, and protect your skin from the sun.
pregnancy: Animal studies showed harm to the young and difficult labour.
breastfeeding: Breastfeeding has to wait until after treatment.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease, heart_disease, weak_immune_system]
