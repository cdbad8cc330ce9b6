name: Testosterone injection
ingredients: [testosterone]
route: injection
class: Male hormone replacement
category: hormones
otherNames: [testosterone, testosterone cypionate, testosterone cipionate]
brands: [Depo-Testosterone, Azmiro, Xyosted, Sustanon, Nebido, Aveed, Delatestryl, Reandron]
setId: 235b5625-570d-3fba-e063-6394a90aa2d1
uses: Replaces testosterone in men whose testicles or pituitary gland cannot produce enough.
dosage: Testosterone cypionate is injected deep into the buttock, 50 to 400 mg every two to four weeks, adjusted by blood tests. Other testosterone injections have quite different doses and intervals.
interactions: It can strengthen warfarin and lower the need for insulin. Steroids such as prednisone add to fluid retention.
warnings: It can thicken the blood and raise blood pressure, so a swollen leg, chest pain or sudden breathlessness is an emergency, as is a coughing fit or tight throat after a long-acting injection such as Aveed or Nebido. Men with prostate or breast cancer must not use it. It lowers sperm counts and may worsen urinary symptoms and sleep apnoea.
pregnancy: It must not be used in pregnancy, as it can give a baby girl male features.
breastfeeding: It is not for use while breastfeeding; it may affect the baby and suppress milk.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [high_blood_pressure, heart_failure, blood_clots, liver_disease, cancer]
