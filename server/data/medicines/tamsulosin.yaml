name: Tamsulosin
ingredients: [tamsulosin]
route: oral
class: Alpha blocker for the prostate
category: urinary
otherNames: [tamsulosin hydrochloride]
brands: [Flomax, Flomaxtra XL, Contiflo XL, Omnic, Urimax, Secotex, Veltam]
setId: 13a5032d-0be1-4001-916e-459f0b1a051d
uses: Relaxes an enlarged prostate so that urine passes more easily.
dosage: Swallow 0.4 mg whole about half an hour after the same meal each day. After 2 to 4 weeks it may be raised to 0.8 mg. If you miss several days, restart at the lower dose.
doseFacts:
  - { label: Once a day, value: 0.4 mg }
  - { label: Daily limit, value: 0.8 mg }
interactions: It should not be taken with ketoconazole or similar strong enzyme blockers, or with other alpha blockers. Paroxetine and cimetidine raise its level, and erection medicines add to low blood pressure.
warnings: Stand up slowly at first, as it can make you faint. Tell an eye surgeon if you have ever taken it, because it complicates cataract and glaucoma surgery. A painful erection that lasts for hours is an emergency.
pregnancy: It is not licensed for women, and data in pregnancy are scant.
breastfeeding: It has not been studied in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
