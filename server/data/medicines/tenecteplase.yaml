name: Tenecteplase
ingredients: [tenecteplase]
route: injection
class: Clot dissolver
category: blood
otherNames: []
brands: [TNKase, Metalyse]
setId: 739a3c53-caf6-40d6-a6af-84ce733a948b
uses: Dissolves the clot that is causing a heart attack.
dosage: It is one injection into a vein, of 30 to 50 mg by weight, given as early as possible.
doseFacts:
  - { label: Single dose, value: 30–50 mg }
interactions: Blood thinners and antiplatelet medicines add to the bleeding, so staff must know what you take.
warnings: It can cause fatal bleeding, including in the brain. Tell the team about any past stroke, brain tumour or aneurysm, recent surgery or head injury, bleeding problem or very high blood pressure, since these can rule it out.
pregnancy: Bleeding is a greater risk, but it may still be given to save a life.
breastfeeding: It has not been studied in milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [stroke, high_blood_pressure, stomach_ulcer]
