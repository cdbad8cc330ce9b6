name: Edoxaban
ingredients: [edoxaban]
route: oral
class: Blood thinner
category: blood
otherNames: []
brands: [Savaysa, Lixiana]
setId: e77d3400-56ad-11e3-949a-0800200c9a66
boxedWarning: In atrial fibrillation it protects less well if the kidneys clear it very fast. Stopping early risks a stroke, and spinal procedures during treatment can cause a paralysing bleed.
uses: Prevents strokes in atrial fibrillation and treats clots in the legs or lungs.
dosage: The usual dose is 60 mg once a day. It is 30 mg with weaker kidneys and, when treating a clot, at a weight of 60 kg or less or with certain other medicines.
doseFacts:
  - { label: Usual dose, value: 60 mg }
  - { label: How often, value: Once a day }
interactions: Other thinners, aspirin, anti-inflammatories and SSRI or SNRI antidepressants increase bleeding. Avoid rifampicin, which weakens it.
warnings: Go to emergency care after a head injury, or for heavy bleeding, black stools or red urine. Ask for instructions before surgery. It must not be taken during active bleeding, and is not for mechanical heart valves, a markedly narrowed mitral valve or antiphospholipid syndrome.
pregnancy: It is little studied and may cause bleeding, so heparin is usually used instead. Contact your prescriber promptly.
breastfeeding: Breastfeeding is not advised, because it could cause bleeding in the baby.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [kidney_disease, liver_disease, stomach_ulcer]
