name: Terazosin
ingredients: [terazosin]
route: oral
class: Alpha blocker
category: urinary
otherNames: [terazosin hydrochloride]
brands: [Hytrin, Tezruly]
setId: 57125b47-2156-181c-e063-6394a90ad763
uses: Eases the urinary symptoms of an enlarged prostate and lowers high blood pressure.
dosage: Everyone starts on 1 mg at bedtime. For the prostate it is stepped up through 2 and 5 mg, usually to 10 mg once a day. After a break of several days, you need to begin again from the lowest dose.
doseFacts:
  - { label: 'First dose, at bedtime', value: 1 mg }
  - { label: Usual prostate dose, value: 10 mg }
interactions: Verapamil, other blood pressure medicines and erection medicines such as sildenafil can drop your pressure too far with it.
warnings: Fainting is most likely after the first dose or an increase, so avoid driving then and rise slowly at night. Mention it before cataract surgery. Get emergency care for an erection that will not subside.
pregnancy: Very high doses caused losses in animals, and women have not been studied.
breastfeeding: Whether it passes into milk is not known.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol worsens the light-headedness.
