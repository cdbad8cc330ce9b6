name: Scopolamine patch
ingredients: [scopolamine]
route: transdermal
class: Travel sickness patch
category: stomach
otherNames: [scopolamine, hyoscine, hyoscine hydrobromide]
brands: [Transderm Scop, Scopoderm]
setId: 2a6f9aaf-a70a-481f-a82b-1dcaaadc185b
uses: Prevents travel sickness, and sickness after an operation, in adults. Hyoscine butylbromide (Buscopan), for bowel cramps, is a different medicine.
dosage: Stick one patch behind an ear at least 4 hours before travel, and wear it for up to 3 days. Never cut it or wear two. Wash your hands after touching it.
doseFacts:
  - { label: Before travel, value: At least 4 h }
  - { label: One patch lasts, value: 3 days }
interactions: Sedatives and opioids add to drowsiness. Drowsy antihistamines, tricyclic antidepressants and bladder medicines increase confusion and difficulty passing urine.
warnings: It must not be used with angle-closure glaucoma. Peel it off and get urgent care for a painful red eye, hallucinations, overheating or being unable to pass urine. Remove it before an MRI scan.
pregnancy: It has not been linked to birth defects, but must be avoided in severe pre-eclampsia because of a risk of seizures.
breastfeeding: It passes into milk, and prolonged use may reduce your supply.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol adds to dizziness and disorientation.
cautionWith: [epilepsy]
