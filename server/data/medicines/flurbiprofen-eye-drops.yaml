name: Flurbiprofen eye drops
ingredients: [flurbiprofen]
route: ophthalmic
class: Anti-inflammatory eye drops
category: eyes_and_ears
otherNames: []
brands: [Ocufen]
setId: 11db354f-caf9-4567-811e-6c9beb1330c7
uses: Keeps the pupil from narrowing during eye surgery.
dosage: One drop goes in about every half hour, starting 2 hours before the operation, to make four drops in all.
doseFacts:
  - { label: Start before surgery, value: 2 h }
  - { label: In total, value: Four drops }
interactions: Tell the surgeon if you take a blood thinner. Flurbiprofen tablets and throat lozenges reach the whole body and interact much as ibuprofen does, which this entry does not cover.
warnings: It can increase bleeding inside the eye during surgery. Say beforehand if aspirin or a similar painkiller has ever caused an allergic reaction.
pregnancy: The drops have not been well studied in pregnancy, so let your surgeon know.
breastfeeding: There are no measurements in milk, though the amount used is very small.
pregnancyRisk: unknown
breastfeedingRisk: unknown
