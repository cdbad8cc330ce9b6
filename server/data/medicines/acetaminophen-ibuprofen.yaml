name: Acetaminophen with ibuprofen
ingredients: [acetaminophen, ibuprofen]
route: oral
class: Combined pain reliever
category: pain
otherNames: [paracetamol with ibuprofen]
brands: [Advil Dual Action, Nuromol, Combogesic, Motrin Dual Action, Combiflam, Maxigesic, Ibugesic Plus]
setId: f863558f-2a44-41f8-a6b7-271851d4c2ff
boxedWarning: Too much acetaminophen can cause liver failure. Ibuprofen raises the risk of heart attack, stroke and stomach bleeding, and must not be used around heart bypass surgery.
uses: Gives adults short-term relief from mild to moderate pain.
dosage: Brands hold different amounts, so follow your own pack and its daily limit. Use the least that helps, for as few days as you can.
interactions: Add no other acetaminophen (paracetamol) or anti-inflammatory painkiller. Blood thinners and SSRIs make bleeding likelier, and lithium and methotrexate can build up.
warnings: Black stools, vomiting blood, chest pain or any overdose is an emergency. Do not use it if aspirin makes you wheeze.
pregnancy: From 20 weeks ibuprofen can harm the baby's kidneys, and later the heart. Plain acetaminophen is safer.
breastfeeding: Both ingredients reach milk only in small amounts.
pregnancyRisk: avoid
breastfeedingRisk: low
alcohol: Regular drinking endangers both the liver and the stomach with it.
cautionWith: [liver_disease, stomach_ulcer, kidney_disease, heart_failure, heart_disease, asthma]
