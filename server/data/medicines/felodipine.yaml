name: Felodipine
ingredients: [felodipine]
route: oral
class: Calcium channel blocker
category: heart
otherNames: []
brands: [Plendil, Cardioplen XL, Vascalpha, Felotens XL]
setId: 924b2633-74bd-469f-b831-77f09dfebbf7
uses: Relaxes the arteries to bring down high blood pressure.
dosage: The usual start is 5 mg once a day, adjusted after at least 2 weeks to between 2.5 and 10 mg. Older people often begin on 2.5 mg. Swallow the tablet whole.
doseFacts:
  - { label: Usual start, value: 5 mg }
  - { label: Range, value: 2.5–10 mg }
  - { label: How often, value: Once a day }
interactions: Itraconazole, ketoconazole and erythromycin can multiply its level. Phenytoin, carbamazepine and phenobarbital can leave it ineffective, and it may raise tacrolimus.
warnings: Swollen ankles, flushing, headache and puffy gums can occur. Get urgent care if you faint or have new chest pain.
pregnancy: It caused toe and finger defects in rabbits, so ask about a medicine with a better record in pregnancy.
breastfeeding: Nobody knows whether it enters milk, so the label advises choosing between it and breastfeeding. Ask about nifedipine, which is better studied.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Avoid grapefruit. Take it on an empty stomach or with only a light meal.
cautionWith: [liver_disease]
