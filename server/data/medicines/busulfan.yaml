name: Busulfan
ingredients: [busulfan]
route: injection
class: Chemotherapy
category: cancer
otherNames: [busulphan]
brands: [Busulfex, Busilvex, Myleran]
setId: 06883ac0-4b2a-4f26-89bf-512d37b9ba7f
boxedWarning: At this dose it shuts down the bone marrow for a long time, which can be fatal without a stem cell transplant.
uses: Prepares the body for a stem cell transplant in chronic myeloid leukaemia.
dosage: Adults receive 0.8 mg per kg through a central line every six hours, for 16 doses. Medicine to prevent fits is given with it. These figures do not apply to Myleran tablets.
interactions: Metronidazole, itraconazole, deferasirox and acetaminophen (paracetamol) slow its removal and increase toxicity. Phenytoin lowers its level.
warnings: Tell the team at once about fever, bleeding, a fit, a swollen belly or yellow skin. It can scar the lungs, even years later, and may cause infertility.
pregnancy: It can seriously harm a baby. Women and men both need contraception during and after treatment.
breastfeeding: Breastfeeding must not continue during treatment.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [epilepsy, liver_disease]
