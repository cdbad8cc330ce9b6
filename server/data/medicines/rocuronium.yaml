name: Rocuronium
ingredients: [rocuronium]
route: injection
class: Muscle paralyser for anaesthesia
category: pain
otherNames: []
brands: [Zemuron, Esmeron]
setId: 579c4dfd-4877-33bb-e063-6394a90ae3d9
uses: Relaxes the muscles completely during an operation or on a ventilator.
dosage: An anaesthetist usually starts with 0.6 mg per kg into a vein, and supports your breathing until it wears off.
interactions: Gentamicin and related antibiotics, magnesium and lithium prolong the paralysis. Long-term carbamazepine or phenytoin shortens it.
warnings: Tell the anaesthetist about myasthenia or any past reaction to an anaesthetic, since it can cause severe allergy.
pregnancy: It is used in caesarean births, but little studied earlier in pregnancy.
breastfeeding: It has not been studied, though a baby's gut is unlikely to absorb it.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
