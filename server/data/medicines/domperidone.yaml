name: Domperidone
ingredients: [domperidone]
route: oral
class: Anti-sickness medicine
category: stomach
otherNames: []
brands: [Motilium, Domstal, Vomistop]
setId: null
uses: Relieves nausea and vomiting. It is not approved in the United States.
dosage: It is taken before meals, at the lowest dose that helps, and usually for no longer than a week.
interactions: Clarithromycin, erythromycin, azole antifungals and ritonavir raise its level, and QT-lengthening medicines add to its heart risk. Neither group should be combined with it.
warnings: It can cause a dangerous heart rhythm, especially in older people and at higher doses. Palpitations or fainting need emergency care.
pregnancy: There is little evidence, and better-studied sickness medicines are preferred.
breastfeeding: Small amounts enter milk. Use it to boost supply only under a prescriber who has considered your heart.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [heart_disease, heart_failure, liver_disease]
