name: Clindamycin lotion or gel
ingredients: [clindamycin]
route: topical
class: Antibiotic for acne
category: skin
otherNames: [topical clindamycin, clindamycin phosphate]
brands: [Cleocin T, Dalacin T, Clindagel, Zindaclin, Evoclin, Clindacin, ClindaMax, Clindac A]
setId: 00fe3546-a166-412f-a543-0ae7763c0ca0
uses: Reduces the inflamed spots of acne.
dosage: Shake the lotion and spread a thin film over the affected skin twice a day. Some gels are used only once daily.
doseFacts:
  - { label: Lotion, value: Twice a day }
interactions: Tell an anaesthetist that you use it, as it may strengthen muscle relaxants.
warnings: A little is absorbed and can, rarely, inflame the bowel, so report severe or bloody diarrhoea promptly. It is not for people who have had Crohn's disease or colitis.
pregnancy: It is a usual acne treatment in pregnancy, since little gets through the skin.
breastfeeding: Unlikely to affect the baby, provided it is kept off the breasts.
pregnancyRisk: low
breastfeedingRisk: low
