name: Felbamate
ingredients: [felbamate]
route: oral
class: Anti-seizure medicine
category: nerves
otherNames: []
brands: [Felbatol, Taloxa]
setId: 0afffb17-e6ac-4bea-a90e-7ef3c8150290
boxedWarning: It can make the bone marrow stop producing blood cells (aplastic anaemia) or cause sudden liver failure, and both can kill. It is only for epilepsy severe enough to justify those risks.
uses: A last-resort treatment for severe focal seizures, and for Lennox-Gastaut syndrome in children.
dosage: From age 14 it starts at 1200 mg a day, split into three or four doses, and may be raised in stages to 3600 mg a day. The specialist usually lowers your other seizure medicines as it goes in.
doseFacts:
  - { label: 'Start, 14 and over', value: 1200 mg a day }
  - { label: Up to, value: 3600 mg a day }
interactions: It raises phenytoin, valproate and phenobarbital levels and changes those of carbamazepine. Hormonal contraception may be less reliable.
warnings: Get same-day care for fever, bruising, bleeding, marked tiredness, yellow skin or suicidal thoughts. It is not for anyone who has had a blood or liver disorder. Sudden withdrawal can increase seizures.
pregnancy: It has not been studied in pregnant women. See your specialist before making any change.
breastfeeding: It reaches the milk, and could in theory affect a baby's blood or liver.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease, depression_or_anxiety]
