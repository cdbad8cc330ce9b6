name: Anastrozole
ingredients: [anastrozole]
route: oral
class: Aromatase inhibitor
category: cancer
otherNames: []
brands: [Arimidex, Altraz]
setId: 54da5c12-cfaf-7a14-e063-6394a90a3635
uses: Lowers oestrogen to treat hormone-sensitive breast cancer after the menopause, and to keep it from returning.
dosage: Take one 1 mg tablet a day, with or without food. After early breast cancer it is continued for years.
doseFacts:
  - { label: Dose, value: 1 mg }
  - { label: How often, value: Once a day }
interactions: Oestrogen, including HRT, works against it. Tamoxifen lowers its level and should not be taken at the same time.
warnings: It can thin the bones and raise cholesterol, so both may be checked. Hot flushes and stiff joints are common. Women with heart disease had more heart events on it; treat chest pain as an emergency.
pregnancy: It may harm the baby or end the pregnancy. Use contraception if you could still conceive.
breastfeeding: Breastfeeding is not advised during treatment or in the weeks just after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease]
