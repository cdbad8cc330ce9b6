name: Foscarnet
ingredients: [foscarnet]
route: injection
class: Antiviral drip
category: infections
otherNames: [phosphonoformate]
brands: [Foscavir]
setId: 2f49c1bc-0828-4e5c-a3c0-81e997213b0e
boxedWarning: It often harms the kidneys, so frequent blood tests and extra fluids are essential. It can also cause seizures by disturbing the minerals in the blood.
uses: Treats cytomegalovirus infection of the eye in people with AIDS, and herpes that resists aciclovir in people with weak immunity.
dosage: It is given slowly into a vein through a pump, together with fluids. The dose depends on your weight and is recalculated as kidney results change.
interactions: Pentamidine by drip can drop calcium to fatal levels with it. Aminoglycosides, amphotericin, ciclosporin and tacrolimus add to kidney damage, and rhythm medicines such as amiodarone to heart risk.
warnings: Tell the nurse at once about tingling round the mouth, numb limbs, cramps or palpitations. It can cause genital sores, so wash after passing urine.
pregnancy: There is almost no human experience, and it is kept for serious infection.
breastfeeding: Breastfeeding is usually avoided because of the possible harm to the baby.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [kidney_disease, epilepsy, heart_disease]
