name: Sirolimus
ingredients: [sirolimus]
route: oral
class: Anti-rejection medicine
category: immune_system
otherNames: [rapamycin]
brands: [Rapamune]
setId: 5908cd1a-fc5a-462f-99ed-1d8983e253c9
boxedWarning: By damping the immune system it makes infections, lymphoma and other cancers likelier. It is not advised after a liver or lung transplant.
uses: Stops the body rejecting a transplanted kidney, from age 13.
dosage: It is taken once a day, at a dose set by blood levels, and always with food or always without. Swallow tablets whole, 4 hours after cyclosporine if you take both.
interactions: Azole antifungals, clarithromycin, diltiazem and cyclosporine raise its level. Rifampin and St John's wort lower it, which puts the transplant at risk.
warnings: Tell your transplant team at once about fever, a new cough, breathlessness or a swollen face. Wounds heal slowly and cholesterol rises. Protect your skin from the sun.
pregnancy: Low doses harmed unborn animals. Plan any pregnancy with your transplant team well ahead.
breastfeeding: Nobody knows how much reaches human milk, and it could weaken a baby's defences.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Grapefruit juice can push its level too high.
cautionWith: [liver_disease, weak_immune_system, cancer]
