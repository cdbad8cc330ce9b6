name: Cefixime
ingredients: [cefixime]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Suprax, Taxim-O, Zifi, Denvar]
setId: 068e6edd-a5fe-40d8-8dcf-ac82b78dced4
uses: Treats urine, ear and throat infections, flares of chronic bronchitis, and gonorrhoea.
dosage: Adults take 400 mg a day, all at once or halved every 12 hours. Children from 6 months take 8 mg per kg a day. The liquid comes in several strengths, so check yours.
doseFacts:
  - { label: Adult daily total, value: 400 mg }
  - { label: Child's daily total, value: 8 mg/kg }
interactions: It can raise carbamazepine levels and increase bleeding with warfarin.
warnings: It is not for people allergic to cephalosporins. Trouble breathing, a swollen face or blistering skin is an emergency. See a doctor for persistent or bloody diarrhoea.
pregnancy: Long experience with this family of antibiotics has not shown harm.
breastfeeding: Cephalosporins generally reach milk in small amounts. Watch for loose stools or thrush.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
