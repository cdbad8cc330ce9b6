name: Hydroxychloroquine
ingredients: [hydroxychloroquine]
route: oral
class: Antirheumatic and antimalarial
category: immune_system
otherNames: [HCQ]
brands: [Plaquenil, Quinoric, Sovuna, HCQS, Reuquinol]
setId: da435181-0c5a-4188-8d59-51234116b005
uses: Controls lupus and rheumatoid arthritis, and prevents or treats some kinds of malaria.
dosage: Long-term treatment of lupus or arthritis is 200 or 400 mg a day, with food or milk. To prevent malaria, adults take 400 mg just once a week, from 2 weeks before travel until 4 weeks after.
doseFacts:
  - { label: Lupus or arthritis, value: 200–400 mg a day }
  - { label: Malaria prevention, value: 400 mg a week }
interactions: Amiodarone, azithromycin and other medicines that affect heart rhythm are risky with it. It strengthens insulin and diabetes tablets and raises digoxin and ciclosporin. Keep antacids four hours apart.
warnings: Years of use can permanently damage the retina, so go to your eye checks. Report fainting, palpitations, muscle weakness, mood changes or a severe rash. It can worsen psoriasis, and a few tablets can kill a child.
pregnancy: Decades of use show no rise in birth defects or miscarriage, and it is usually continued to prevent flares.
breastfeeding: Levels in milk are low, and no harm to babies has been reported.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease, kidney_disease, diabetes, epilepsy]
