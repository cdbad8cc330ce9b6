name: Succinylcholine
ingredients: [succinylcholine]
route: injection
class: Muscle paralyser for anaesthesia
category: pain
otherNames: [suxamethonium]
brands: [Anectine, Quelicin]
setId: 1e5891e2-e1e4-4587-b32c-b2e8082df9b6
boxedWarning: In children with an undiagnosed muscle disease it has caused sudden cardiac arrest, so for them it is kept for emergencies.
uses: Briefly paralyses the muscles so that a breathing tube can be placed.
dosage: The anaesthetist sets the dose, and breathes for you during the few minutes it lasts.
interactions: Magnesium, lithium, some antibiotics and medicines such as donepezil or pyridostigmine make the paralysis last longer.
warnings: Say beforehand if you or a relative has had malignant hyperthermia, a muscle disease or slow waking from an anaesthetic. After major burns or injuries it can raise potassium fatally.
pregnancy: Long use shows no link with birth defects, though it may last longer in pregnancy.
breastfeeding: There are no data, but it is gone from the body within minutes.
pregnancyRisk: low
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
