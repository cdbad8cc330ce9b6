name: Fluorouracil injection
ingredients: [fluorouracil]
route: injection
class: Chemotherapy medicine
category: cancer
otherNames: [5-FU, 5-fluorouracil]
brands: [Adrucil]
setId: beb8c6c5-4b6e-4770-b6d4-718e33c7a2ff
boxedWarning: People who lack the enzyme DPD cannot clear it and can die from its effects. A gene test is advised before the first dose unless treatment cannot wait.
uses: Treats cancers of the bowel, breast, stomach and pancreas.
dosage: It goes into a vein as a quick injection or a slow infusion, sometimes from a pump you wear at home. Your cancer team sets the amount and cycle from your body size and type of cancer.
interactions: It can greatly strengthen warfarin, so clotting needs close checks. Phenytoin levels may rise. Ask before taking folic acid or having a live vaccine.
warnings: Ring your cancer team immediately for fever, chest pain, confusion, unsteadiness, heavy diarrhoea or a very sore mouth. Red, painful palms and soles should be reported too.
pregnancy: It can cause birth defects or the loss of a pregnancy. Women and men both need contraception during and after treatment.
breastfeeding: Breastfeeding is unsafe during this chemotherapy.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, weak_immune_system]
