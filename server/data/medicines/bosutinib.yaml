name: Bosutinib
ingredients: [bosutinib]
route: oral
class: Targeted leukaemia medicine
category: cancer
otherNames: []
brands: [Bosulif]
setId: 2ea1617f-41d3-479a-87d5-177013d39193
uses: Treats chronic myeloid leukaemia that carries the Philadelphia chromosome.
dosage: After an earlier treatment has failed, adults take 500 mg once a day; the specialist may go up to 600 mg or reduce it. Skip a dose that is more than 12 hours late.
doseFacts:
  - { label: After other treatment, value: 500 mg }
  - { label: How often, value: Once a day }
interactions: Avoid clarithromycin, azole antifungals and diltiazem, which raise its level, and rifampicin or St John's wort, which lower it. Omeprazole-type medicines reduce its absorption.
warnings: Diarrhoea is very common. Call your team for fever, bleeding, yellow skin, swelling or breathlessness. Blood counts, liver and kidneys are tested regularly.
pregnancy: It can harm an unborn baby, so reliable contraception is needed.
breastfeeding: Do not breastfeed during treatment; your team will say when it is safe again.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Take it with a meal, and avoid grapefruit.
cautionWith: [liver_disease, kidney_disease, heart_failure]
