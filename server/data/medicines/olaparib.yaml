name: Olaparib
ingredients: [olaparib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Lynparza]
setId: 741ff3e3-dc1a-45a6-84e5-2481b27131aa
uses: Treats some ovarian, breast, pancreatic and prostate cancers, mainly those with a BRCA change.
dosage: Take 300 mg twice a day, or 200 mg with moderate kidney disease.
doseFacts:
  - { label: Adults, value: 300 mg }
  - { label: How often, value: Twice a day }
interactions: Azole antifungals, clarithromycin, diltiazem and verapamil make it build up. Rifampin and carbamazepine make it fail.
warnings: Blood counts are checked monthly, since it rarely causes leukaemia. New breathlessness, a swollen leg, fever or yellow skin needs urgent care.
pregnancy: It can harm the baby, and contraception continues for months after it ends.
breastfeeding: Do not breastfeed on it or in the month after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit and Seville oranges.
cautionWith: [kidney_disease, blood_clots, liver_disease]
