name: Lamivudine
ingredients: [lamivudine]
route: oral
class: HIV and hepatitis B medicine
category: infections
otherNames: [3TC]
brands: [Epivir, Epivir-HBV, Zeffix]
setId: 89226149-47fa-4f7d-bb1f-1aa7034486b8
boxedWarning: Hepatitis B can flare severely when lamivudine is stopped, so liver checks are needed for months afterwards. The weaker hepatitis B product must not be used to treat HIV.
uses: Controls HIV together with other medicines. A lower strength treats hepatitis B.
dosage: For HIV, adults take 300 mg once a day or 150 mg twice a day, with or without food. Children's doses go by weight, and kidney disease calls for less.
doseFacts:
  - { label: Adults with HIV, value: 300 mg a day }
interactions: Liquid medicines containing sorbitol reduce its absorption. It should not be doubled up with emtricitabine or a combination tablet that already contains it.
warnings: Get urgent care for severe belly pain, yellow skin, or deep fast breathing with exhaustion. Missed doses let the virus become resistant.
pregnancy: A large registry shows no rise in birth defects, and treatment protects the baby from HIV.
breastfeeding: It enters milk, and this label advises against breastfeeding with HIV. Advice differs by country, so follow your HIV team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
