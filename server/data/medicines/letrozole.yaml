name: Letrozole
ingredients: [letrozole]
route: oral
class: Aromatase inhibitor
category: cancer
otherNames: []
brands: [Femara, Letroz, Fempro]
setId: ff7325d2-3383-4ff9-a187-9350e3538640
uses: Treats hormone-sensitive breast cancer after the menopause and lowers the chance of its return.
dosage: Take 2.5 mg once a day, with or without food, often for about 5 years. With cirrhosis or severe liver disease it is taken every other day.
doseFacts:
  - { label: Dose, value: 2.5 mg }
  - { label: How often, value: Once a day }
interactions: Tamoxifen lowers its level, and anything containing oestrogen, including HRT, works against it.
warnings: It thins the bones and can raise cholesterol, so both may be monitored. Hot flushes and aching joints are common. Avoid driving if it makes you tired or dizzy.
pregnancy: It must not be taken in pregnancy, as miscarriages and birth defects have been reported.
breastfeeding: Do not breastfeed during treatment or for three weeks after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease]
