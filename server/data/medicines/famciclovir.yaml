name: Famciclovir
ingredients: [famciclovir]
route: oral
class: Herpes antiviral
category: infections
otherNames: []
brands: [Famvir]
setId: 08c58224-5920-4853-8c59-ec5fbb66c2f6
uses: Treats shingles, cold sores and genital herpes, and keeps herpes from coming back.
dosage: Shingles takes a 7-day course of 500 mg doses, 8 hours apart. A cold sore takes 1500 mg once, and a genital outbreak 1000 mg twice in one day. To prevent outbreaks it is 250 mg twice a day.
doseFacts:
  - { label: Shingles, value: 500 mg }
  - { label: How often, value: Every 8 hours }
interactions: Few medicines affect it, though probenecid can raise its level.
warnings: Start at the first tingle. People with kidney disease need a lower dose, as a full one has caused kidney failure.
pregnancy: Acyclovir and valacyclovir are better studied and usually preferred.
breastfeeding: There is no information; acyclovir is the usual choice.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
