name: Fondaparinux
ingredients: [fondaparinux]
route: injection
class: Injected blood thinner
category: blood
otherNames: []
brands: [Arixtra]
setId: 49e0d7bc-3f49-849b-c77c-98682d1c0d19
boxedWarning: Spinal or epidural procedures can lead to bleeding that paralyses. Numbness, leg weakness or loss of bladder control after one is an emergency.
uses: Prevents clots after hip, knee or abdominal surgery, and treats clots in the legs or lungs.
dosage: After surgery, 2.5 mg goes under the skin once a day. To treat a clot the daily dose is 5 mg, 7.5 mg or 10 mg, according to weight.
doseFacts:
  - { label: After surgery, value: 2.5 mg }
  - { label: Injected, value: Once a day }
interactions: Bleeding is likelier with aspirin, anti-inflammatory painkillers or another blood thinner.
warnings: Severe kidney disease, serious bleeding or an infected heart valve rules it out. People under 50 kg bleed more easily, and are not given it to prevent clots. Get emergency help for heavy bleeding, black stools or a blow to the head.
pregnancy: Reports are few. It is mostly kept for women who cannot have a heparin.
breastfeeding: It has not been measured in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, stomach_ulcer]
