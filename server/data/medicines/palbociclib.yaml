name: Palbociclib
ingredients: [palbociclib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Ibrance]
setId: 89a142d5-7e61-48bf-9e77-e2cd124c4792
uses: Holds back advanced hormone-sensitive breast cancer, in partnership with hormone treatment.
dosage: The starting dose is 125 mg once a day for 21 days, followed by 7 days without. Do not repeat a dose that you miss or vomit.
doseFacts:
  - { label: Starting dose, value: 125 mg }
  - { label: Days on, value: '21' }
  - { label: Days off, value: '7' }
interactions: Clarithromycin, itraconazole and ritonavir make it build up. Rifampin, carbamazepine and St John's wort stop it working.
warnings: White cells fall in most people, so a fever or chills is an emergency. A new cough or breathlessness may be lung inflammation and needs prompt care.
pregnancy: It can harm an unborn baby, so use effective contraception.
breastfeeding: Do not breastfeed until three weeks after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Grapefruit raises its level, so leave it out.
cautionWith: [liver_disease, weak_immune_system]
