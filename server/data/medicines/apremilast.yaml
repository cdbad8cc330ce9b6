name: Apremilast
ingredients: [apremilast]
route: oral
class: PDE4 inhibitor for psoriasis
category: immune_system
otherNames: []
brands: [Otezla]
setId: f6b1f516-4972-4d82-bced-113e47b41cc5
uses: Treats plaque psoriasis, psoriatic arthritis and the mouth ulcers of Behçet's disease.
dosage: A starter pack builds the dose up to spare the stomach. Adults then take 30 mg twice a day, or one 75 mg extended-release tablet. Severe kidney disease needs less, and children are dosed by weight.
doseFacts:
  - { label: Adults, value: 30 mg }
  - { label: How often, value: Twice a day }
interactions: Rifampin, carbamazepine, phenytoin and similar medicines clear it so fast that it may not work.
warnings: Diarrhoea and vomiting can be severe in the first weeks. Tell your prescriber about low mood, thoughts of suicide or weight that keeps falling.
pregnancy: Its safety is not established, so raise it when you plan a pregnancy.
breastfeeding: It has not been studied during breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [depression_or_anxiety, kidney_disease]
