name: Finasteride
ingredients: [finasteride]
route: oral
class: Prostate-shrinking medicine
category: urinary
otherNames: []
brands: [Proscar, Propecia, Finpecia, Finast]
setId: c9a3cb34-9a8e-4538-ab90-32e08d8acc3a
uses: Shrinks an enlarged prostate, improving urine flow and making surgery less likely. A weaker tablet treats male hair loss.
dosage: For the prostate, take 5 mg once a day, with or without food; the benefit can take months to show. The hair loss tablet is a lower strength with its own directions.
doseFacts:
  - { label: For the prostate, value: 5 mg }
  - { label: How often, value: Once a day }
interactions: Studies have found no interactions that matter.
warnings: It roughly halves PSA results, so tell whoever tests you, and it may raise the risk of aggressive prostate cancer. Report breast lumps, sexual problems or low mood.
pregnancy: It can deform a male baby's genitals. Anyone who is or may be pregnant must not take it or touch crushed or broken tablets.
breastfeeding: It is not meant for women, and its passage into milk has not been studied.
pregnancyRisk: avoid
breastfeedingRisk: unknown
