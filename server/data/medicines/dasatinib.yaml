name: Dasatinib
ingredients: [dasatinib]
route: oral
class: Targeted leukaemia medicine
category: cancer
otherNames: []
brands: [Sprycel, Phyrago]
setId: 58ce42c6-10bd-4bb4-bf89-eae8ed82c339
uses: Treats chronic myeloid leukaemia and acute lymphoblastic leukaemia with the Philadelphia chromosome.
dosage: Adults in the chronic phase start on 100 mg once a day; more advanced disease starts on 140 mg. Swallow the tablets whole. Children are dosed by weight.
doseFacts:
  - { label: Chronic phase start, value: 100 mg }
  - { label: How often, value: Once a day }
interactions: Omeprazole-type and famotidine-type medicines block its absorption, and antacids must be taken separately. Clarithromycin and azole antifungals raise its level, while rifampicin lowers it. Blood thinners add to bleeding.
warnings: Breathlessness or a dry cough may be fluid around the lungs and needs prompt review. Call your team at once for fever, bleeding or chest pain.
pregnancy: It has caused severe swelling and low blood counts in unborn babies.
breastfeeding: Do not breastfeed during treatment or for 2 weeks after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit juice.
cautionWith: [heart_disease]
