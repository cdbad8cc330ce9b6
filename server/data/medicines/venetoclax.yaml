name: Venetoclax
ingredients: [venetoclax]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Venclexta, Venclyxto]
setId: b118a40d-6b56-cee3-10f6-ded821a97018
uses: Treats chronic lymphocytic leukaemia, small lymphocytic lymphoma and, in frailer adults, acute myeloid leukaemia.
dosage: For chronic lymphocytic leukaemia the daily dose climbs from 20 mg to 400 mg over 5 weeks. Take it with a meal, and drink as much water as your team tells you.
interactions: Clarithromycin, azole antifungals and ritonavir can be dangerous with it, most of all while the dose is climbing. Amiodarone, diltiazem and ciprofloxacin also call for a lower dose. Avoid live vaccines.
warnings: Cancer cells can break down fast enough to stop the kidneys, so keep every early blood test. Fever, confusion, an uneven pulse or little urine is an emergency.
pregnancy: It may harm the baby, and contraception is needed throughout treatment.
breastfeeding: Breastfeeding should wait until a week after treatment ends.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit, Seville oranges and starfruit.
cautionWith: [kidney_disease, liver_disease]
