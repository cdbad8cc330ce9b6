name: Mercaptopurine
ingredients: [mercaptopurine]
route: oral
class: Thiopurine chemotherapy medicine
category: cancer
otherNames: [6-MP, 6-mercaptopurine]
brands: [Purinethol, Purixan, Xaluprine, Puri-Nethol, Hanixol]
setId: e7309808-5ae8-4a55-90e3-3992ace0da62
uses: Keeps acute lymphoblastic leukaemia in remission. Specialists also use it for Crohn's disease and ulcerative colitis.
dosage: For leukaemia it starts at 1.5 to 2.5 mg per kg once a day and is adjusted to blood counts. People who inherit low TPMT or NUDT15 activity need far less. Do not make up a missed dose.
doseFacts:
  - { label: Leukaemia start, value: 1.5–2.5 mg/kg }
  - { label: How often, value: Once a day }
interactions: Allopurinol and febuxostat can raise it to life-threatening levels. Mesalazine, sulfasalazine and co-trimoxazole add to low blood counts, and it can weaken warfarin. Never take it with azathioprine, and avoid live vaccines.
warnings: Fever, a sore throat, bruising or yellow skin needs same-day care. It raises the risk of lymphoma and skin cancer, so protect yourself from the sun.
pregnancy: The label warns of miscarriage and stillbirth. Contact your specialist at once; for bowel disease they may still advise continuing.
breastfeeding: The label says not to breastfeed until a week after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Take it the same way each day, either always with food or always without.
cautionWith: [liver_disease, kidney_disease, weak_immune_system]
