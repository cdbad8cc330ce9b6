name: Dutasteride with tamsulosin
ingredients: [dutasteride, tamsulosin]
route: oral
class: Prostate medicine
category: urinary
otherNames: []
brands: [Jalyn, Combodart, Duodart, Urimax D]
setId: aab9a2d4-5328-40f3-986f-e7753a928bc0
uses: Shrinks an enlarged prostate and eases the flow of urine.
dosage: Choose one daily meal, and swallow a capsule whole about 30 minutes after it.
doseFacts:
  - { label: Dose, value: One capsule }
  - { label: Taken, value: Once a day }
interactions: Ketoconazole and ritonavir raise its levels. Other alpha blockers and erection medicines add to faintness.
warnings: Stand up slowly at first. It halves PSA results, so tell whoever tests you, and tell the surgeon before a cataract operation. An erection that will not subside is an emergency. Do not give blood.
pregnancy: It can deform a baby boy's genitals. Pregnant women should not even touch a leaking capsule.
breastfeeding: It is not for women.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease]
