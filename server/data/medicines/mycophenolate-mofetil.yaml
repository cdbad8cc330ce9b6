name: Mycophenolate mofetil
ingredients: [mycophenolate mofetil]
route: oral
class: Immune suppressant
category: immune_system
otherNames: [mycophenolate, MMF]
brands: [CellCept, Myfenax, Myhibbin]
setId: b414303f-e6f3-4e22-a537-96be352b59a4
boxedWarning: It causes miscarriage and birth defects, so pregnancy must be prevented. It also raises the risk of serious infections, lymphoma and skin cancer.
uses: Prevents rejection of a transplanted kidney, heart or liver, with other medicines. Specialists also use it for lupus and similar diseases.
dosage: Adults take 1 g twice a day after a kidney transplant, or 1.5 g twice a day after a heart or liver transplant. Do not open or crush it, or swap it for mycophenolic acid tablets.
doseFacts:
  - { label: Kidney transplant, value: 1 g }
  - { label: Heart or liver, value: 1.5 g }
  - { label: How often, value: Twice a day }
interactions: Antacids, proton pump inhibitors, colestyramine, sevelamer and rifampicin can lower its level. It may make the pill less reliable, so add condoms. Avoid live vaccines.
warnings: Regular blood counts are needed. Ring your team urgently about fever, bruising, black stools, or new confusion or weakness. Use sun protection, and do not donate blood or sperm.
pregnancy: The risk of losing or seriously harming the baby is high. If you may be pregnant, call your specialist immediately instead of stopping on your own.
breastfeeding: Very little is known, and serious effects on a baby cannot be ruled out.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [weak_immune_system, stomach_ulcer]
