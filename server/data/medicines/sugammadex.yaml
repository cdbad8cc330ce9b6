name: Sugammadex
ingredients: [sugammadex]
route: injection
class: Reverser of anaesthetic paralysis
category: pain
otherNames: []
brands: [Bridion]
setId: ab41ea1c-266f-421c-8fc4-6e7ff518a75d
uses: Restores muscle strength at the end of an operation in which rocuronium or vecuronium was used.
dosage: The anaesthetist injects it once, usually 2 or 4 mg per kg.
interactions: It can make any hormonal contraceptive fail, so use condoms as well for the next seven days.
warnings: It can cause a severe allergic reaction or a very slow pulse, for which you are watched. It is not advised in severe kidney disease.
pregnancy: Reports are too few to judge it.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
