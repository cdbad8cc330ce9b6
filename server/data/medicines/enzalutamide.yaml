name: Enzalutamide
ingredients: [enzalutamide]
route: oral
class: Prostate cancer hormone blocker
category: cancer
otherNames: []
brands: [Xtandi]
setId: b129fdc9-1d8e-425c-a5a9-8a2ed36dfbdf
uses: Treats prostate cancer by blocking the effect of testosterone.
dosage: Take 160 mg once a day, with or without food. Swallow each capsule or tablet whole with plenty of water.
doseFacts:
  - { label: Dose, value: 160 mg }
  - { label: How often, value: Once a day }
interactions: It makes many medicines less effective, including warfarin, apixaban and some opioids. Gemfibrozil raises its level and rifampicin lowers it.
warnings: A fit, chest pain, or a severe headache with confusion or sight loss is an emergency. Tiredness, falls and fractures are more common on it.
pregnancy: It can harm an unborn baby. Men taking it need contraception with a partner who could conceive.
breastfeeding: It is not meant for women and should not be used while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [epilepsy, heart_disease]
