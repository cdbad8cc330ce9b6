name: Umeclidinium with vilanterol
ingredients: [umeclidinium, vilanterol]
route: inhaled
class: Dual long-acting airway opener
category: breathing
otherNames: []
brands: [Anoro Ellipta]
setId: 2dbd0671-c565-40c5-bf0f-e324db26799c
uses: Eases day-to-day breathlessness in COPD.
dosage: Take 1 inhalation at the same time each day, and no more in 24 hours.
doseFacts:
  - { label: Once a day, value: 1 inhalation }
interactions: Do not add another long-acting inhaler of either kind. Beta blockers oppose it, while ketoconazole, ritonavir, MAOIs and tricyclic antidepressants increase its effects on the heart.
warnings: It is not a rescue inhaler, and without an inhaled steroid it is dangerous in asthma. Get urgent help for sudden wheeze, chest pain, eye pain or trouble passing urine. A severe milk protein allergy rules it out.
pregnancy: There is not enough human information; animal studies were largely reassuring.
breastfeeding: Neither ingredient has been measured in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [asthma, heart_disease]
